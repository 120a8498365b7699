<?xml version="1.0" encoding="utf-8"?>
<resources>
    <dimen name="keyboard_row_height">48dp</dimen>
    <dimen name="keyboard_corner_radius">4dp</dimen>
    <!-- Backgrounds are inset, so that the visible gap between two controls accepts touches. -->
    <dimen name="keyboard_control_inset">3dp</dimen>
</resources>
