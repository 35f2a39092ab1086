body {
  margin: 0;
  background: #e4e7f0;
  color: #1e2433;
  font: 14px / 1.5 Inter-Regular;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  height: 100vh;
}

main > iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #1e2433;
  border-radius: 44px;
  background: #ffffff;
}

aside {
  width: 380px;
  max-height: 100vh;
  overflow-y: auto;
}

aside h1 {
  margin: 12px 0;
  font: 22px Inter-Bold;
}

aside h2 {
  margin: 0 0 4px;
  color: #565e72;
  font: 13px Inter-SemiBold;
}

aside strong {
  font: 1em Inter-SemiBold;
}

aside section {
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 16px;
  background: #ffffff;
}

aside p {
  margin: 6px 0;
}

aside code {
  padding: 2px 6px;
  border-radius: 6px;
  background: #eef0f6;
  user-select: all;
}

aside :is(label, form) {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 4px 0;
}

aside form input {
  flex: 1;
}

aside :is(button, select, form input) {
  padding: 6px 12px;
  border: 1px solid #e2e5ee;
  border-radius: 8px;
  background: #f6f7f9;
  font: inherit;
}
