@font-face {
  font-family: BricolageGrotesque_700Bold;
  src: url(bricolage-700-more.woff2);
  font-display: swap;
  unicode-range: U+100-24f;
}
@font-face {
  font-family: BricolageGrotesque_700Bold;
  src: url(bricolage-700.woff2);
  font-display: swap;
  unicode-range:
    U+20, U+21, U+22, U+23, U+24, U+25, U+26, U+27, U+28, U+29, U+2a, U+2b, U+2c, U+2d, U+2e, U+2f, U+30, U+31, U+32, U+33, U+34, U+35,
    U+36, U+37, U+38, U+39, U+3a, U+3b, U+3c, U+3d, U+3e, U+3f, U+40, U+41, U+42, U+43, U+44, U+45, U+46, U+47, U+48, U+49, U+4a, U+4b,
    U+4c, U+4d, U+4e, U+4f, U+50, U+51, U+52, U+53, U+54, U+55, U+56, U+57, U+58, U+59, U+5a, U+5b, U+5c, U+5d, U+5e, U+5f, U+60, U+61,
    U+62, U+63, U+64, U+65, U+66, U+67, U+68, U+69, U+6a, U+6b, U+6c, U+6d, U+6e, U+6f, U+70, U+71, U+72, U+73, U+74, U+75, U+76, U+77,
    U+78, U+79, U+7a, U+7b, U+7c, U+7d, U+7e, U+a0, U+a1, U+a2, U+a3, U+a4, U+a5, U+a6, U+a7, U+a8, U+a9, U+aa, U+ab, U+ac, U+ad, U+ae,
    U+af, U+b0, U+b1, U+b2, U+b3, U+b4, U+b5, U+b6, U+b7, U+b8, U+b9, U+ba, U+bb, U+bc, U+bd, U+be, U+bf, U+c0, U+c1, U+c2, U+c3, U+c4,
    U+c5, U+c6, U+c7, U+c8, U+c9, U+ca, U+cb, U+cc, U+cd, U+ce, U+cf, U+d0, U+d1, U+d2, U+d3, U+d4, U+d5, U+d6, U+d7, U+d8, U+d9, U+da,
    U+db, U+dc, U+dd, U+de, U+df, U+e0, U+e1, U+e2, U+e3, U+e4, U+e5, U+e6, U+e7, U+e8, U+e9, U+ea, U+eb, U+ec, U+ed, U+ee, U+ef, U+f0,
    U+f1, U+f2, U+f3, U+f4, U+f5, U+f6, U+f7, U+f8, U+f9, U+fa, U+fb, U+fc, U+fd, U+fe, U+ff, U+2009, U+202f, U+2013, U+2014, U+2018,
    U+2019, U+201a, U+201c, U+201d, U+201e, U+2022, U+2026, U+20ac, U+2190, U+2192, U+2212;
}
@font-face {
  font-family: BricolageGrotesque_800ExtraBold;
  src: url(bricolage-800-more.woff2);
  font-display: swap;
  unicode-range: U+100-24f;
}
@font-face {
  font-family: BricolageGrotesque_800ExtraBold;
  src: url(bricolage-800.woff2);
  font-display: swap;
  unicode-range:
    U+20, U+21, U+22, U+23, U+24, U+25, U+26, U+27, U+28, U+29, U+2a, U+2b, U+2c, U+2d, U+2e, U+2f, U+30, U+31, U+32, U+33, U+34, U+35,
    U+36, U+37, U+38, U+39, U+3a, U+3b, U+3c, U+3d, U+3e, U+3f, U+40, U+41, U+42, U+43, U+44, U+45, U+46, U+47, U+48, U+49, U+4a, U+4b,
    U+4c, U+4d, U+4e, U+4f, U+50, U+51, U+52, U+53, U+54, U+55, U+56, U+57, U+58, U+59, U+5a, U+5b, U+5c, U+5d, U+5e, U+5f, U+60, U+61,
    U+62, U+63, U+64, U+65, U+66, U+67, U+68, U+69, U+6a, U+6b, U+6c, U+6d, U+6e, U+6f, U+70, U+71, U+72, U+73, U+74, U+75, U+76, U+77,
    U+78, U+79, U+7a, U+7b, U+7c, U+7d, U+7e, U+a0, U+a1, U+a2, U+a3, U+a4, U+a5, U+a6, U+a7, U+a8, U+a9, U+aa, U+ab, U+ac, U+ad, U+ae,
    U+af, U+b0, U+b1, U+b2, U+b3, U+b4, U+b5, U+b6, U+b7, U+b8, U+b9, U+ba, U+bb, U+bc, U+bd, U+be, U+bf, U+c0, U+c1, U+c2, U+c3, U+c4,
    U+c5, U+c6, U+c7, U+c8, U+c9, U+ca, U+cb, U+cc, U+cd, U+ce, U+cf, U+d0, U+d1, U+d2, U+d3, U+d4, U+d5, U+d6, U+d7, U+d8, U+d9, U+da,
    U+db, U+dc, U+dd, U+de, U+df, U+e0, U+e1, U+e2, U+e3, U+e4, U+e5, U+e6, U+e7, U+e8, U+e9, U+ea, U+eb, U+ec, U+ed, U+ee, U+ef, U+f0,
    U+f1, U+f2, U+f3, U+f4, U+f5, U+f6, U+f7, U+f8, U+f9, U+fa, U+fb, U+fc, U+fd, U+fe, U+ff, U+2009, U+202f, U+2013, U+2014, U+2018,
    U+2019, U+201a, U+201c, U+201d, U+201e, U+2022, U+2026, U+20ac, U+2190, U+2192, U+2212;
}
@font-face {
  font-family: SchibstedGrotesk_400Regular;
  src: url(schibsted-400-more.woff2);
  font-display: swap;
  unicode-range: U+100-24f;
}
@font-face {
  font-family: SchibstedGrotesk_400Regular;
  src: url(schibsted-400.woff2);
  font-display: swap;
  unicode-range:
    U+20, U+21, U+22, U+23, U+24, U+25, U+26, U+27, U+28, U+29, U+2a, U+2b, U+2c, U+2d, U+2e, U+2f, U+30, U+31, U+32, U+33, U+34, U+35,
    U+36, U+37, U+38, U+39, U+3a, U+3b, U+3c, U+3d, U+3e, U+3f, U+40, U+41, U+42, U+43, U+44, U+45, U+46, U+47, U+48, U+49, U+4a, U+4b,
    U+4c, U+4d, U+4e, U+4f, U+50, U+51, U+52, U+53, U+54, U+55, U+56, U+57, U+58, U+59, U+5a, U+5b, U+5c, U+5d, U+5e, U+5f, U+60, U+61,
    U+62, U+63, U+64, U+65, U+66, U+67, U+68, U+69, U+6a, U+6b, U+6c, U+6d, U+6e, U+6f, U+70, U+71, U+72, U+73, U+74, U+75, U+76, U+77,
    U+78, U+79, U+7a, U+7b, U+7c, U+7d, U+7e, U+a0, U+a1, U+a2, U+a3, U+a4, U+a5, U+a6, U+a7, U+a8, U+a9, U+aa, U+ab, U+ac, U+ad, U+ae,
    U+af, U+b0, U+b1, U+b2, U+b3, U+b4, U+b5, U+b6, U+b7, U+b8, U+b9, U+ba, U+bb, U+bc, U+bd, U+be, U+bf, U+c0, U+c1, U+c2, U+c3, U+c4,
    U+c5, U+c6, U+c7, U+c8, U+c9, U+ca, U+cb, U+cc, U+cd, U+ce, U+cf, U+d0, U+d1, U+d2, U+d3, U+d4, U+d5, U+d6, U+d7, U+d8, U+d9, U+da,
    U+db, U+dc, U+dd, U+de, U+df, U+e0, U+e1, U+e2, U+e3, U+e4, U+e5, U+e6, U+e7, U+e8, U+e9, U+ea, U+eb, U+ec, U+ed, U+ee, U+ef, U+f0,
    U+f1, U+f2, U+f3, U+f4, U+f5, U+f6, U+f7, U+f8, U+f9, U+fa, U+fb, U+fc, U+fd, U+fe, U+ff, U+2009, U+202f, U+2013, U+2014, U+2018,
    U+2019, U+201a, U+201c, U+201d, U+201e, U+2022, U+2026, U+20ac, U+2190, U+2192, U+2212;
}
@font-face {
  font-family: SchibstedGrotesk_600SemiBold;
  src: url(schibsted-600-more.woff2);
  font-display: swap;
  unicode-range: U+100-24f;
}
@font-face {
  font-family: SchibstedGrotesk_600SemiBold;
  src: url(schibsted-600.woff2);
  font-display: swap;
  unicode-range:
    U+20, U+21, U+22, U+23, U+24, U+25, U+26, U+27, U+28, U+29, U+2a, U+2b, U+2c, U+2d, U+2e, U+2f, U+30, U+31, U+32, U+33, U+34, U+35,
    U+36, U+37, U+38, U+39, U+3a, U+3b, U+3c, U+3d, U+3e, U+3f, U+40, U+41, U+42, U+43, U+44, U+45, U+46, U+47, U+48, U+49, U+4a, U+4b,
    U+4c, U+4d, U+4e, U+4f, U+50, U+51, U+52, U+53, U+54, U+55, U+56, U+57, U+58, U+59, U+5a, U+5b, U+5c, U+5d, U+5e, U+5f, U+60, U+61,
    U+62, U+63, U+64, U+65, U+66, U+67, U+68, U+69, U+6a, U+6b, U+6c, U+6d, U+6e, U+6f, U+70, U+71, U+72, U+73, U+74, U+75, U+76, U+77,
    U+78, U+79, U+7a, U+7b, U+7c, U+7d, U+7e, U+a0, U+a1, U+a2, U+a3, U+a4, U+a5, U+a6, U+a7, U+a8, U+a9, U+aa, U+ab, U+ac, U+ad, U+ae,
    U+af, U+b0, U+b1, U+b2, U+b3, U+b4, U+b5, U+b6, U+b7, U+b8, U+b9, U+ba, U+bb, U+bc, U+bd, U+be, U+bf, U+c0, U+c1, U+c2, U+c3, U+c4,
    U+c5, U+c6, U+c7, U+c8, U+c9, U+ca, U+cb, U+cc, U+cd, U+ce, U+cf, U+d0, U+d1, U+d2, U+d3, U+d4, U+d5, U+d6, U+d7, U+d8, U+d9, U+da,
    U+db, U+dc, U+dd, U+de, U+df, U+e0, U+e1, U+e2, U+e3, U+e4, U+e5, U+e6, U+e7, U+e8, U+e9, U+ea, U+eb, U+ec, U+ed, U+ee, U+ef, U+f0,
    U+f1, U+f2, U+f3, U+f4, U+f5, U+f6, U+f7, U+f8, U+f9, U+fa, U+fb, U+fc, U+fd, U+fe, U+ff, U+2009, U+202f, U+2013, U+2014, U+2018,
    U+2019, U+201a, U+201c, U+201d, U+201e, U+2022, U+2026, U+20ac, U+2190, U+2192, U+2212;
}
@font-face {
  font-family: Ionicons;
  src: url(ionicons-more.woff2);
  font-display: block;
  unicode-range: U+e000-f8ff;
}
@font-face {
  font-family: Ionicons;
  src: url(ionicons.woff2);
  font-display: block;
  unicode-range:
    U+f103, U+f105, U+f112, U+f113, U+f114, U+f133, U+f13f, U+f151, U+f16a, U+f19f, U+f1c7, U+f1cf, U+f1d6, U+f1d8, U+f1db, U+f1dc, U+f1e7,
    U+f215, U+f21a, U+f21d, U+f21e, U+f221, U+f229, U+f23b, U+f24a, U+f24b, U+f24c, U+f25b, U+f25d, U+f268, U+f26f, U+f284, U+f292, U+f293,
    U+f2a1, U+f2b4, U+f2ba, U+f2cb, U+f2ce, U+f2e8, U+f307, U+f310, U+f311, U+f316, U+f341, U+f350, U+f356, U+f35f, U+f36a, U+f377, U+f379,
    U+f382, U+f38f, U+f391, U+f398, U+f3a4, U+f3a9, U+f3ad, U+f3b5, U+f3b8, U+f3b9, U+f3bb, U+f3c4, U+f3c5, U+f3c8, U+f3d1, U+f432, U+f442,
    U+f443, U+f451, U+f470, U+f475, U+f47d, U+f47f, U+f487, U+f488, U+f48b, U+f49f, U+f4a3, U+f4a6, U+f4a7, U+f4ac, U+f4ae, U+f4b2, U+f4b5,
    U+f4c6, U+f4ce, U+f4d6, U+f4e7, U+f4fd, U+f4ff, U+f506, U+f511, U+f520, U+f52f, U+f550, U+f553, U+f55a, U+f55f, U+f565, U+f568, U+f569,
    U+f56b, U+f56c, U+f571, U+f572, U+f579, U+f595, U+f5b0, U+f5b6, U+f5c5, U+f5c6, U+f5c8, U+f5c9, U+f5cb, U+f5dd, U+f5de, U+f5e3, U+f5f2,
    U+f5f6, U+f5fb, U+f601, U+f602, U+f611, U+f614, U+f61a, U+f62b, U+f62c;
}
