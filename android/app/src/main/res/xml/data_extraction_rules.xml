<?xml version="1.0" encoding="utf-8"?>
<!-- Android 12 and later. The index and thumbnails can be rebuilt and exceed the 25 MB quota. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="file" path="index" />
  </cloud-backup>
  <device-transfer>
    <exclude domain="file" path="index" />
  </device-transfer>
</data-extraction-rules>
