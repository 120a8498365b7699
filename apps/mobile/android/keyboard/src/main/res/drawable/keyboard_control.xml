<?xml version="1.0" encoding="utf-8"?>
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:inset="@dimen/keyboard_control_inset">
    <ripple android:color="@color/keyboard_outline">
        <item>
            <shape>
                <corners android:radius="@dimen/keyboard_corner_radius" />
                <solid android:color="@color/keyboard_control_fill" />
                <stroke android:width="1dp" android:color="@color/keyboard_outline" />
            </shape>
        </item>
    </ripple>
</inset>
