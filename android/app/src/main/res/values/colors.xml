<resources>
    <!-- The same values as in src/ui/tokens.ts. -->
    <color name="brand_black">#0F0F0F</color>
    <color name="brand_gold">#8B6A1E</color>
</resources>
