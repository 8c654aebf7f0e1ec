<resources>
    <string name="app_name">Steady</string>
</resources>
