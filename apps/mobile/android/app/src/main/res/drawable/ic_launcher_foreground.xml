<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="32" android:translateY="31.5">
        <path
            android:fillColor="@color/accent"
            android:pathData="M19 19a13 13 0 0 1 26 0a13 13 0 0 1 -26 0zM26.5 28h11l2.6 11H23.9zM23.2 42h17.6l1.2 5H22zM21.2 50.5h21.6l0.7 3h-23zM19.5 57.5h25l0.35 1.5h-25.7z" />
    </group>
</vector>
