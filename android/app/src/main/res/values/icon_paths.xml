<!-- Outlines on a 24-unit grid, shared by the launcher and notification icons. -->
<resources>
    <string name="path_handset" translatable="false">M4,3 H7.6 Q8.6,3 8.7,4 Q8.8,5.9 9.3,7.5 Q9.5,8.1 9,8.6 L6.8,10.8 Q9,15 13.2,17.2 L15.4,15 Q15.9,14.5 16.5,14.7 Q18.1,15.2 20,15.3 Q21,15.4 21,16.4 V20 Q21,21 20,21 A17,17 0 0 1 3,4 Q3,3 4,3 Z</string>
    <string name="path_padlock" translatable="false">M15,5.4 V4.6 A2.5,2.5 0 0 1 20,4.6 V5.4 Q21,5.4 21,6.4 V10.2 Q21,11.2 20,11.2 H15 Q14,11.2 14,10.2 V6.4 Q14,5.4 15,5.4 Z M16.1,5.4 H18.9 V4.6 A1.4,1.4 0 0 0 16.1,4.6 Z</string>
</resources>
