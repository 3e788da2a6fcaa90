<data-extraction-rules>
    <cloud-backup>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
        <exclude domain="external" path="." />
    </cloud-backup>

    <!-- The user's own phone-to-phone transfer carries the database. Reminders are rescheduled at launch. -->
    <device-transfer>
        <include domain="file" path="database" />
    </device-transfer>
</data-extraction-rules>
