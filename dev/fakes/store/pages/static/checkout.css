/* layout.ts defines the custom properties and font faces from the app's tokens. */

* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--color-gold);
  outline-offset: 2px;
}

html {
  color-scheme: only light;
  scroll-padding: 32px 0 128px;
  -webkit-text-size-adjust: 100%;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  min-height: 100dvh;
  margin: 0 auto;
  background: var(--color-surface);
  color: var(--color-text);
  font:
    15px/21px Inter,
    sans-serif;
}
main {
  flex: 1;
  padding: 8px 16px 16px;
}
main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
footer {
  position: sticky;
  bottom: 0;
  padding: 12px 16px;
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}

/* Text */

h1 {
  font:
    600 22px/28px 'Playfair Display',
    serif;
  font-variant-numeric: lining-nums;
}
h2 {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 8px;
  margin-top: 4px;
  font: inherit;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
.caption {
  color: var(--color-textSecondary);
  font-size: 13px;
  font-weight: 400;
  line-height: 18px;
}
.success {
  color: var(--color-success);
}
.danger {
  color: var(--color-danger);
}
.amount,
dd {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.details {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 1px;
  min-width: 0;
  overflow-wrap: anywhere;
}
.badge {
  padding: 3px 10px;
  border-radius: var(--radius-pill);
  background: var(--color-successFill);
  color: var(--color-success);
  font-size: 13px;
  font-weight: 600;
  line-height: 18px;
  white-space: nowrap;
}
.badge.shortage {
  background: var(--color-warningFill);
  color: var(--color-warning);
}

/* Actions */

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  width: 100%;
  min-height: 54px;
  padding: 8px 16px;
  border: 0;
  border-radius: var(--radius-control);
  background: var(--color-black);
  color: var(--color-textOnBlack);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  border: 1px solid var(--color-black);
  background: var(--color-surface);
  color: var(--color-text);
}
.button:disabled {
  background: var(--color-border);
  color: var(--color-textSecondary);
  cursor: default;
}
.button[aria-busy] {
  pointer-events: none;
}
.button[aria-busy]::before {
  content: '';
  width: 16px;
  height: 16px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}
.link {
  min-width: var(--touch-size);
  color: var(--color-gold);
  font-size: 13px;
  font-weight: 600;
  line-height: var(--touch-size);
  text-decoration: none;
  cursor: pointer;
}
.button:not(:disabled):active,
.link:active,
.choice:active,
.checkbox:active {
  opacity: 0.7;
}

/* Cards */

.card {
  padding: 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  list-style: none;
}
.summary {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 14px;
  border-radius: var(--radius-card);
  background: var(--color-surfaceTinted);
}
.summary-row,
.choice,
.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon-well,
.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 38px;
  height: 38px;
  border-radius: var(--radius-swatch);
  background: var(--color-imageWell);
  color: var(--color-gold);
  object-fit: cover;
}
.choice {
  cursor: pointer;
}
.choice:has(:checked) {
  border-color: var(--color-black);
  background: var(--color-surfaceTinted);
}
.choice input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 2px;
  padding: 3px;
  border: 2px solid var(--color-textSecondary);
  border-radius: 50%;
  appearance: none;
}
.choice input:checked {
  border-color: var(--color-black);
  background: var(--color-black) content-box;
}
.totals div {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  padding: 2px 0;
}
.total {
  font-weight: 600;
}

/* Address form */

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
.field label {
  font-size: 13px;
  font-weight: 500;
  line-height: 18px;
}
.field input,
.field select {
  width: 100%;
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--color-borderStrong);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: inherit;
  font: inherit;
  /* iOS zooms in on a field whose text is smaller than 16px. */
  font-size: 16px;
  appearance: none;
}
.field select {
  padding-right: 40px;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='2'%3E%3Cpath d='M7 10l5 5 5-5'/%3E%3C/svg%3E")
    no-repeat right 12px center / 20px;
  text-overflow: ellipsis;
}
.field :focus {
  border-color: var(--color-black);
  outline: 1px solid var(--color-black);
  outline-offset: -2px;
}
.field [aria-invalid] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}
.field-pair {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px;
}
.checkbox {
  min-height: var(--touch-size);
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--color-black);
}

/* States */

.alert {
  display: flex;
  gap: 10px;
  padding: 14px;
  border-radius: var(--radius-card);
  background: var(--color-dangerFill);
  color: var(--color-danger);
}
.alert .caption {
  color: var(--color-text);
}
.skeleton {
  display: grid;
  gap: 10px;
  padding-block: 17px;
}
.skeleton span {
  width: 34%;
  height: 12px;
  border-radius: var(--radius-pill);
  background: var(--color-imageWell);
  animation: pulse 0.8s ease-in-out infinite alternate;
}
.skeleton span:nth-child(2) {
  width: 58%;
}
.outcome {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 32px 16px 16px;
  text-align: center;
}
.outcome:only-child {
  margin-block: auto;
  padding-bottom: 96px;
}
.outcome p {
  color: var(--color-textSecondary);
}
.outcome .icon-well {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  border-radius: 50%;
}
.outcome .icon-well.check {
  background: var(--color-successFill);
  color: var(--color-success);
}
.outcome .icon {
  width: 30px;
  height: 30px;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}

@media (max-width: 350px) {
  .summary .icon-well {
    display: none;
  }
}
@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
  }
}
