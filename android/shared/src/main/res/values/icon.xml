<?xml version="1.0" encoding="utf-8"?>
<!-- The shapes and colors of src/assets/icon/app-icon.svg, on its 1024 unit square. -->
<resources>
    <color name="icon_lark">#40E0D0</color>
    <color name="icon_dark">#04302D</color>
    <color name="icon_gradient_top">#0A5A55</color>
    <color name="icon_gradient_bottom">#032523</color>

    <string name="icon_route_path" translatable="false">M-260 960C-60 960 -10 730 160 730C310 730 370 836 540 836C800 836 830 600 1040 600H1290</string>
    <string name="icon_beak_path" translatable="false">M700 336L872 382Q890 389 873 398L712 480Z</string>
    <!-- The second subpath cuts out the eye under the evenOdd fill type. -->
    <string name="icon_head_path" translatable="false">M516 822Q500 842 484 822C410 728 268 586 268 436C268 396 278 358 297 325C258 304 232 274 218 238Q213 223 229 225C268 231 304 230 338 224C318 200 305 174 299 144Q297 127 312 135C392 178 466 188 548 209C654 236 732 324 732 436C732 586 590 728 516 822Z M452 420a82 82 0 1 0 164 0a82 82 0 1 0 -164 0Z</string>
    <string name="icon_highlight_path" translatable="false">M538 394a24 24 0 1 0 48 0a24 24 0 1 0 -48 0Z</string>
</resources>
