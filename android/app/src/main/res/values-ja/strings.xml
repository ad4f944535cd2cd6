<resources>
    <string name="app_name">会計伝票</string>
</resources>
