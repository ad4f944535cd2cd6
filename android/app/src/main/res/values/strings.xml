<resources>
    <string name="app_name">BookkeepingVoucher</string>
</resources>
