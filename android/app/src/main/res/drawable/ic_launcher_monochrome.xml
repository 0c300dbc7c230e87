<?xml version="1.0" encoding="utf-8"?>
<!-- Themed icons use only the alpha channel, so the door leaf is transparent. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="140"
    android:viewportHeight="140">
    <group
        android:translateX="26"
        android:translateY="24">
        <path
            android:fillColor="#000000"
            android:fillType="evenOdd"
            android:pathData="M26,66 V38 a18,18 0 0 1 36,0 v28 Z M44,66 V31 a11,11 0 0 1 11,11 v24 Z" />
        <path
            android:fillColor="#000000"
            android:pathData="M18.5,65 h51 a2.5,2.5 0 0 1 0,5 h-51 a2.5,2.5 0 0 1 0,-5 Z" />
    </group>
</vector>
