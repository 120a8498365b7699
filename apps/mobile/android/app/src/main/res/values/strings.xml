<resources>
    <string name="app_name">Ebbkey</string>
</resources>
