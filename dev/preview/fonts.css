@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../../mobile/assets/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../../mobile/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../../mobile/assets/fonts/Inter-Bold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 800;
  src: url('../../mobile/assets/fonts/Inter-ExtraBold.ttf');
}

@font-face {
  font-family: 'Noto Sans Arabic';
  font-weight: 500;
  src: url('../../mobile/assets/fonts/NotoSansArabic-Medium.ttf');
}

@font-face {
  font-family: 'Noto Sans Arabic';
  font-weight: 600;
  src: url('../../mobile/assets/fonts/NotoSansArabic-SemiBold.ttf');
}

@font-face {
  font-family: 'Noto Sans Arabic';
  font-weight: 700;
  src: url('../../mobile/assets/fonts/NotoSansArabic-Bold.ttf');
}

@font-face {
  font-family: 'Noto Sans Arabic';
  font-weight: 800;
  src: url('../../mobile/assets/fonts/NotoSansArabic-ExtraBold.ttf');
}
