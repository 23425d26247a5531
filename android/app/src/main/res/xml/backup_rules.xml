<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and earlier. The index and thumbnails can be rebuilt and exceed the 25 MB quota. -->
<full-backup-content>
  <exclude domain="file" path="index" />
</full-backup-content>
