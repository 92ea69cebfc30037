<resources>
    <string name="app_name">TradeMath</string>
</resources>
