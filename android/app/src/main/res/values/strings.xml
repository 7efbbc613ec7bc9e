<resources>
    <string name="app_name">Portside</string>
</resources>
