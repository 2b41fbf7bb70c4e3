/* global window, document, location */

const RATES_TIMEOUT_MS = 10_000;

const form = document.getElementById('step-form');
const submitButton = document.querySelector('footer button');

/** The browser preview cannot read the address of a frame from another origin. */
function announcePage() {
  if (window.parent !== window) {
    window.parent.postMessage({ type: 'checkout-page', url: location.href }, '*');
  }
}

function setRatesState(state) {
  document.getElementById('rates-loading').hidden = state !== 'loading';
  document.getElementById('rates-failure').hidden = state !== 'failed';
  submitButton.disabled = state !== 'loaded';
}

async function loadRates() {
  setRatesState('loading');
  try {
    const response = await fetch('rates', { signal: AbortSignal.timeout(RATES_TIMEOUT_MS) });
    if (response.redirected) {
      location.replace(response.url);
    } else if (response.ok && response.headers.get('content-type')?.startsWith('text/html')) {
      document.getElementById('rates').innerHTML = await response.text();
      setRatesState('loaded');
    } else {
      setRatesState('failed');
    }
  } catch {
    setRatesState('failed');
  }
}

function showTotals(rateId) {
  for (const totals of document.querySelectorAll('[data-totals-for]')) {
    totals.hidden = totals.dataset.totalsFor !== rateId;
  }
}

function updatePostalCodeKeypad() {
  const { country, postalCode } = form.elements;
  postalCode.inputMode = ['US', 'AU', 'NZ'].includes(country.value) ? 'numeric' : 'text';
}

function clearFieldError({ target }) {
  target.removeAttribute('aria-invalid');
  target.removeAttribute('aria-describedby');
  document.getElementById(`${target.id}-error`)?.remove();
}

// `pageshow` also fires when Back restores a page, whose button would otherwise stay busy.
window.addEventListener('pageshow', () => {
  submitButton?.removeAttribute('aria-busy');
  announcePage();
});

// iOS applies `:active` styles only on pages that listen for touches.
document.addEventListener('touchstart', () => {}, { passive: true });

form?.addEventListener('submit', () => submitButton.setAttribute('aria-busy', 'true'));

if (document.getElementById('rates')) {
  document.getElementById('rates-retry').addEventListener('click', loadRates);
  form.addEventListener('change', event => showTotals(event.target.value));
  loadRates();
}

if (form?.elements.country) {
  form.elements.country.addEventListener('change', updatePostalCodeKeypad);
  form.addEventListener('input', clearFieldError);
  updatePostalCodeKeypad();
  form.querySelector('[aria-invalid]')?.focus();
}
