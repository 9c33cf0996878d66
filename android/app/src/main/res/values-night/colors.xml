<resources>
    <color name="background">#1A1A1A</color>
    <color name="primary">#FF8095</color>
</resources>
