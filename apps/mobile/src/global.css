@import 'tailwindcss';
@import 'uniwind';

@theme {
  /* Only text grows with the user's text size, on the web as on a phone. */
  --spacing: 4px;
  --radius-xl: 12px;
  --radius-2xl: 16px;
  --radius-3xl: 24px;
  --shadow-card: 0 2px 10px 0 #1018280f;
  --shadow-float: 0 6px 24px 0 #10182829;
  --text-name: 0.9375rem;
  --text-name--line-height: calc(20 / 15);
  --font-regular: 'Inter_400Regular';
  --font-strong: 'Inter_500Medium';
  --font-heavy: 'Inter_700Bold';
}

@layer theme {
  :root {
    @variant light {
      --color-page: #f9fafb;
      --color-glow-near: #c7f29b;
      --color-glow-far: #bde9fc;
      --color-card: #ffffff;
      --color-frost: #ffffff99;
      --color-frost-edge: #ffffff;
      --color-raised: #ffffff;
      --color-fill: #eef0f2;
      --color-line: #e5e7eb;
      --color-edge: #868b94;
      --color-ink: #1b1b1b;
      --color-muted: #565b64;
      --color-on-ink: #fafafa;
      --color-accent: #a3e635;
      --color-on-accent: #1b1b1b;
      --color-accent-ink: #3f6212;
      --color-accent-bar: #65a30d;
      --color-accent-soft: #ecfccb;
      --color-good: #047857;
      --color-warn: #92400e;
      --color-warn-dot: #d97706;
      --color-warn-soft: #fef3c7;
      --color-danger: #b91c1c;
      --color-danger-soft: #fee2e2;
      --color-sky-soft: #e0f2fe;
      --color-violet-soft: #ede9fe;
      --color-vase: #e4e7eb;
      --color-vase-light: #ffffff;
      --color-wood: #c9a274;
      --color-scrim: #00000066;
    }

    @variant dark {
      --color-page: #09090b;
      --color-glow-near: #5b7a1e;
      --color-glow-far: #1f2b0c;
      --color-card: #ffffff0d;
      --color-frost: #09090bb3;
      --color-frost-edge: #ffffff1f;
      --color-raised: #1f1f23;
      --color-fill: #ffffff1a;
      --color-line: #ffffff1f;
      --color-edge: #7a7a85;
      --color-ink: #fafafa;
      --color-muted: #b0b0ba;
      --color-on-ink: #1b1b1b;
      --color-accent: #a3e635;
      --color-on-accent: #1b1b1b;
      --color-accent-ink: #bef264;
      --color-accent-bar: #a3e635;
      --color-accent-soft: #26330f;
      --color-good: #34d399;
      --color-warn: #fbbf24;
      --color-warn-dot: #fbbf24;
      --color-warn-soft: #33270b;
      --color-danger: #fca5a5;
      --color-danger-soft: #3a1517;
      --color-sky-soft: #0c2c40;
      --color-violet-soft: #2a2147;
      --color-vase: #4a4a52;
      --color-vase-light: #8b8b96;
      --color-wood: #9a7548;
      --color-scrim: #000000a6;
    }
  }
}
