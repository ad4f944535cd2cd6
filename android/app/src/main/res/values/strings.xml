<resources>
    <string name="app_name">Bookkeeping Voucher</string>
</resources>
