<resources>

    <!-- From API 31 the system draws the launch screen, with the launcher icon on this colour. -->
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenBackground">@color/launch_background</item>
    </style>

</resources>
