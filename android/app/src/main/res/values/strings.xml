<resources>
    <string name="app_name">כינור</string>
</resources>
