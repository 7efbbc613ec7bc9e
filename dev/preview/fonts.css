@font-face {
  font-family: 'HankenGrotesk-Regular';
  src: url('../../assets/fonts/HankenGrotesk-Regular.ttf');
}

@font-face {
  font-family: 'HankenGrotesk-Medium';
  src: url('../../assets/fonts/HankenGrotesk-Medium.ttf');
}

@font-face {
  font-family: 'HankenGrotesk-SemiBold';
  src: url('../../assets/fonts/HankenGrotesk-SemiBold.ttf');
}

@font-face {
  font-family: 'HankenGrotesk-Bold';
  src: url('../../assets/fonts/HankenGrotesk-Bold.ttf');
}
