<resources>
    <string name="app_name">Trade Math</string>
</resources>
