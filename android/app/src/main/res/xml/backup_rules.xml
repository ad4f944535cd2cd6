<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7 and 8 cannot tell a transfer from a cloud backup, whose 25 MB would not hold the receipts. -->
<full-backup-content>
    <include domain="database" path="async-storage/" />
</full-backup-content>
