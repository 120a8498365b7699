<?xml version="1.0" encoding="utf-8"?>
<inset xmlns:android="http://schemas.android.com/apk/res/android"
    android:inset="@dimen/keyboard_control_inset">
    <selector>
        <item android:state_selected="true">
            <shape>
                <corners android:radius="@dimen/keyboard_corner_radius" />
                <solid android:color="@color/keyboard_surface" />
                <stroke android:width="2dp" android:color="@color/keyboard_accent_text" />
            </shape>
        </item>
        <item>
            <shape>
                <corners android:radius="@dimen/keyboard_corner_radius" />
                <solid android:color="@color/keyboard_surface" />
                <stroke android:width="1dp" android:color="@color/keyboard_outline" />
            </shape>
        </item>
    </selector>
</inset>
