const TOUCH_HOLD_FRAME_COUNT = 5;

export const waitForFrame = (page) =>
    page.evaluate(() => new Promise(requestAnimationFrame));

export async function getCenter(locator) {
    // A trial click waits until the element has stopped moving and receives input.
    await locator.click({ trial: true });
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the point at `fraction` (0–1) of a slider's track. */
export async function getTrackPoint(slider, fraction) {
    const { y } = await getCenter(slider);
    const { x, width } = await slider.boundingBox();
    return { x: x + width * fraction, y };
}

/** Returns {down, move, up} for real "mouse" or "touch" input. */
export async function createPointer(page, pointerType) {
    if (pointerType === "mouse") {
        const move = ({ x, y }) => page.mouse.move(x, y);
        return {
            move,
            down: (point) => move(point).then(() => page.mouse.down()),
            up: () => page.mouse.up()
        };
    }
    const session = await page.context().newCDPSession(page);
    const sendTouch = (type, touchPoints) =>
        session.send("Input.dispatchTouchEvent", { type, touchPoints });
    return {
        async down(point) {
            await sendTouch("touchStart", [point]);
            // The sortable list adds its touchmove listener a few frames after touch-down.
            for (let frame = 0; frame < TOUCH_HOLD_FRAME_COUNT; frame += 1) {
                await waitForFrame(page);
            }
        },
        move: (point) => sendTouch("touchMove", [point]),
        up: () => sendTouch("touchEnd", [])
    };
}

export async function movePointer(pointer, from, to, stepCount = 20) {
    for (let step = 1; step <= stepCount; step += 1) {
        const fraction = step / stepCount;
        await pointer.move({
            x: from.x + (to.x - from.x) * fraction,
            y: from.y + (to.y - from.y) * fraction
        });
    }
}

export async function dragPointer(page, pointerType, from, to) {
    const pointer = await createPointer(page, pointerType);
    await pointer.down(from);
    await movePointer(pointer, from, to);
    await pointer.up();
}
