<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. The paths are those in src/native/directories.ts. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="root" path="."/>
    <exclude domain="file" path="."/>
    <exclude domain="database" path="."/>
    <exclude domain="sharedpref" path="."/>
    <exclude domain="external" path="."/>
  </cloud-backup>
  <!-- Only included paths move to a new phone, so files/installation, and with it the credits, stay. -->
  <device-transfer>
    <include domain="file" path="evidence"/>
  </device-transfer>
</data-extraction-rules>
