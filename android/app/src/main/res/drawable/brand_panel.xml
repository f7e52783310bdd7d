<?xml version="1.0" encoding="utf-8"?>
<!-- The launch screen and the privacy cover. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/background" />
    <item android:drawable="@drawable/brand_mark" android:gravity="center" />
</layer-list>
