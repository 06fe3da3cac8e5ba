<resources>
    <color name="brand">#2563EB</color>
    <color name="canvas">#F9FAFB</color>
    <color name="ic_launcher_background">#2563EB</color>
</resources>
