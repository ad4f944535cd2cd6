<?xml version="1.0" encoding="utf-8"?>
<!-- Android 9 to 11: the same rules as data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="async-storage/" />
    <include domain="file" path="files/receipts/" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>
