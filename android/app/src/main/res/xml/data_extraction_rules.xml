<!--
    From Android 12, allowBackup="false" stops cloud backup but not a direct transfer to a new phone.
    The Friends token stays behind, because the Keystore key that decrypts it cannot be transferred.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="file" path="datastore" />
    </device-transfer>
</data-extraction-rules>
