<?xml version="1.0" encoding="utf-8"?>
<!-- assets/logo.svg at 96 dp, centred in the 288 dp splash screen icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="288dp"
  android:height="288dp"
  android:viewportWidth="288"
  android:viewportHeight="288">
  <group android:translateX="96" android:translateY="96">
    <path
      android:pathData="M26,0 H70 A26,26 0 0 1 96,26 V70 A26,26 0 0 1 70,96 H26 A26,26 0 0 1 0,70 V26 A26,26 0 0 1 26,0 Z"
      android:fillColor="#4F46E5" />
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
