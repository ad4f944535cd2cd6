<resources>
    <color name="brand">#1976d2</color>
</resources>
