<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/logo.svg, inside the 72 dp that a launcher shows. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="144"
  android:viewportHeight="144">
  <group android:translateX="24" android:translateY="24">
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
