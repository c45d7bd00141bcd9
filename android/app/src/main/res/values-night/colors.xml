<!-- Generated from src/theme/colors.ts by `npm run generate:icons`. -->
<resources>
    <color name="accent_text">#E5C76A</color>
    <color name="background">#0C1714</color>
    <color name="on_hero">#FFFFFF</color>
    <color name="on_hero_accent">#F6E6AE</color>
    <color name="on_hero_muted">#E3ECE6</color>
    <color name="on_primary">#0C1714</color>
    <color name="outline">#6B7F76</color>
    <color name="primary">#7CC4A4</color>
    <color name="primary_tint">#1C382E</color>
    <color name="surface">#15241F</color>
    <color name="text">#F2EFE4</color>
    <color name="text_muted">#A3B3AA</color>
    <color name="sky_dawn_start">#2B3563</color>
    <color name="sky_dawn_end">#7A4E5B</color>
    <color name="sky_day_start">#2E6F59</color>
    <color name="sky_day_end">#1D3A33</color>
    <color name="sky_sunset_start">#7A4526</color>
    <color name="sky_sunset_end">#33304F</color>
    <color name="sky_night_start">#101B38</color>
    <color name="sky_night_end">#173B3F</color>
</resources>
