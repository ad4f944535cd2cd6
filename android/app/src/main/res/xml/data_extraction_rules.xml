<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. Only what is named is copied, which leaves out the sign-in token. -->
<data-extraction-rules>
    <!-- Over 25 MB the cloud backs up nothing at all, so receipts would cost the books their place. -->
    <cloud-backup>
        <include domain="database" path="async-storage/" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/" />
        <include domain="file" path="files/receipts/" />
    </device-transfer>
</data-extraction-rules>
