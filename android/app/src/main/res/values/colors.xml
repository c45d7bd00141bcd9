<!-- Generated from src/theme/colors.ts by `npm run generate:icons`. -->
<resources>
    <color name="accent_text">#7A5F1E</color>
    <color name="background">#F7F3E9</color>
    <color name="on_hero">#FFFFFF</color>
    <color name="on_hero_accent">#F6E6AE</color>
    <color name="on_hero_muted">#E3ECE6</color>
    <color name="on_primary">#FFFFFF</color>
    <color name="outline">#868F86</color>
    <color name="primary">#2E6F59</color>
    <color name="primary_tint">#E4F0E9</color>
    <color name="surface">#FFFDF8</color>
    <color name="text">#14231E</color>
    <color name="text_muted">#56655E</color>
    <color name="sky_dawn_start">#2B3563</color>
    <color name="sky_dawn_end">#7A4E5B</color>
    <color name="sky_day_start">#2E6F59</color>
    <color name="sky_day_end">#1D3A33</color>
    <color name="sky_sunset_start">#7A4526</color>
    <color name="sky_sunset_end">#33304F</color>
    <color name="sky_night_start">#101B38</color>
    <color name="sky_night_end">#173B3F</color>
</resources>
