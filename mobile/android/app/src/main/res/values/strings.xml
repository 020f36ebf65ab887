<resources>
    <string name="app_name">Klarzeit</string>
</resources>
