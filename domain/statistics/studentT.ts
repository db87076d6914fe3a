// Student's t distribution. Metro bundles the whole of a statistics library,
// which is over 100 KB for these two functions, so jStat only checks them.

const PRECISION = 1e-14;
/** Far more than any real input needs. It ends the loops on NaN. */
const MAX_STEPS = 500;

/** The two-sided p-value of a t score. `freedom` need not be whole. */
export function chanceOf(t: number, freedom: number): number {
    if (Math.abs(t) === Infinity) return 0;
    // This is the incomplete beta function I(x; freedom / 2, 1 / 2). Its
    // fraction settles quickly only for a small x, so a large one is mirrored.
    const a = freedom / 2;
    const x = freedom / (freedom + t * t);
    const scale = Math.abs(t) * density(t, freedom);
    return x < (a + 1) / (a + 2.5)
        ? scale / (a * betaFraction(x, a, 0.5))
        : 1 - scale / (0.5 * betaFraction(1 - x, 0.5, a));
}

/** The t score at which the two-sided p-value is `p`. */
export function criticalT(p: number, freedom: number): number {
    // Newton's method. The p-value is convex, so from zero it never overshoots.
    let t = 0;
    for (let count = 0; count < MAX_STEPS; count++) {
        const step = (chanceOf(t, freedom) - p) / (2 * density(t, freedom));
        t += step;
        if (step <= PRECISION * t) break;
    }
    return t;
}

function density(t: number, freedom: number): number {
    const fall = (-(freedom + 1) / 2) * Math.log1p((t * t) / freedom);
    return (
        (gammaRatio(freedom / 2) * Math.exp(fall)) /
        Math.sqrt(Math.PI * freedom)
    );
}

/** Γ(a + 1/2) / Γ(a), by Stirling's series, which is exact enough from 20 up. */
function gammaRatio(a: number): number {
    if (a < 20) return (gammaRatio(a + 1) * a) / (a + 0.5);
    const series =
        -1 / (8 * a) +
        1 / (192 * a ** 3) -
        1 / (640 * a ** 5) +
        17 / (14336 * a ** 7);
    return Math.sqrt(a) * Math.exp(series);
}

/**
 * The incomplete beta function's continued fraction, 1 + d₁ / (1 + d₂ / …),
 * worked from the front by Lentz's method.
 */
function betaFraction(x: number, a: number, b: number): number {
    let value = 1;
    // Each convergent's numerator over the last one's, and the inverse of that
    // for its denominator.
    let above = 1;
    let below = 0;
    for (let n = 1; n < MAX_STEPS; n++) {
        const m = Math.floor(n / 2);
        const top = n % 2 === 0 ? m * (b - m) : -(a + m) * (a + b + m);
        const term = (top * x) / ((a + n - 1) * (a + n));
        above = 1 + term / above;
        below = 1 / (1 + term * below);
        value *= above * below;
        // An even term can be tiny long before the fraction has settled.
        if (n % 2 === 1 && Math.abs(above * below - 1) < PRECISION) break;
    }
    return value;
}
