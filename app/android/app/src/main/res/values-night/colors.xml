<resources>
    <color name="brand">#60A5FA</color>
    <color name="canvas">#111827</color>
</resources>
