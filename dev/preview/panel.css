body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: flex-start;
  gap: 32px;
  margin: 0;
  padding: 20px;
  background: #2a221c;
  color: #f1e9dd;
  font: 15px/1.4 'HankenGrotesk-Regular', sans-serif;
}

#phone {
  width: 390px;
  height: min(844px, calc(100vh - 40px));
  border: 0;
  border-radius: 32px;
}

#panel {
  width: 260px;
}

h2 {
  margin: 24px 0 8px;
  color: #b0a597;
  font: 11px 'HankenGrotesk-SemiBold', sans-serif;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

button {
  margin: 0 6px 6px 0;
  padding: 8px 14px;
  border: 1px solid #63564b;
  border-radius: 99px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

label,
p {
  display: block;
  margin: 6px 0;
  overflow-wrap: anywhere;
}
