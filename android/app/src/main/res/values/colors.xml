<!-- The design tokens of src/constants that Android draws before JavaScript runs. -->
<resources>
    <color name="background">#FFFFFF</color>
    <color name="primary">#D12C4B</color>

    <color name="brand_start">#D12C4B</color>
    <color name="brand_end">#8A2387</color>
    <color name="on_brand">#FFFFFF</color>

    <color name="call_background_start">#2B0F35</color>
    <color name="call_background_center">#6E1C6F</color>
    <color name="call_background_end">#C22B55</color>
    <color name="answer">#12805C</color>
    <color name="decline">#D92D20</color>
</resources>
