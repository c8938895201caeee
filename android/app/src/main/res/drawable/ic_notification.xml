<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/logo.svg. Android uses only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="68"
  android:viewportHeight="68">
  <group android:translateX="-14" android:translateY="-14">
    <path
      android:pathData="M21,48 A27,27 0 0 1 48,21"
      android:strokeAlpha="0.25"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="7" />
    <path
      android:pathData="M48,21 A27,27 0 1 1 21,48 M37,49 L45,57 L59,41"
      android:strokeColor="#FFFFFF"
      android:strokeLineCap="round"
      android:strokeLineJoin="round"
      android:strokeWidth="7" />
  </group>
</vector>
