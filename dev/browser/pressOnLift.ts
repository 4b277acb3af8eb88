const CONTROLS = '[role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
/** As far as a finger may slide in a browser's own tap. */
const SLOP = 15;

/** Where the one finger came down, for as long as its touch can still be a tap. */
let landed: Touch | undefined;

function noteLanding({ touches }: TouchEvent): void {
  landed = touches.length === 1 ? touches[0] : undefined;
}

function noteSliding({ touches: [touch] }: TouchEvent): void {
  if (touch && landed && Math.hypot(touch.clientX - landed.clientX, touch.clientY - landed.clientY) > SLOP)
    landed = undefined;
}

function press(lift: TouchEvent): void {
  const control = (lift.target as Element).closest(CONTROLS);
  // A lift that ends a scroll, or stops one, can't be cancelled.
  if (!landed || !control || !lift.cancelable || lift.defaultPrevented) return;
  lift.preventDefault();
  const { clientX, clientY } = landed;
  const click = new MouseEvent('click', { bubbles: true, detail: 1, clientX, clientY });
  control.dispatchEvent(Object.defineProperty(click, 'timeStamp', { value: lift.timeStamp }));
}

/** A phone presses a control as the finger lifts. A browser would first act out a mouse: hover, press, focus and release. */
export function pressOnLift(): void {
  addEventListener('touchstart', noteLanding);
  addEventListener('touchmove', noteSliding);
  addEventListener('touchend', press);
}
