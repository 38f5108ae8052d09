<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- Tints the date and time dialogs and the text selection handles. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- The app has its own dark themes, so the system must not invert the light ones. -->
        <item name="android:forceDarkAllowed">false</item>
        <item name="android:windowBackground">@color/launch_background</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/launch_background</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
        <item name="android:windowLightStatusBar">true</item>
    </style>

</resources>
