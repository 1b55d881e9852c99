<resources>
    <string name="app_name">Hallkeep</string>
</resources>
