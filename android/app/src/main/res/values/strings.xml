<resources>
    <string name="app_name">Dearfolk</string>
</resources>
