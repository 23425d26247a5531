/**
 * Runs in the page, before the app, and defines `window.emulation`: the phone settings that a
 * browser lacks. Playwright serializes this function, so it can use nothing from its module.
 */
export function installEmulation() {
  const MIN_HELD_DELAY_MS = 1000;
  const TEXT_SEPARATOR_PATTERN = /(\n| · |, |\.(?= )|(?<=\.) )/;
  const translationCalls = new Map();
  const translationsByNode = new Map();
  let heldCallbacks = null;
  let reactRoot;
  let i18n;
  let appLanguage;

  function* listFibers(firstFiber) {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      yield fiber;
      yield* listFibers(fiber.child);
    }
  }

  /** Returns the prop `name` of the nearest component above `element` that has it. */
  function findProp(element, name) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.[name] !== undefined) {
        return fiber.memoizedProps[name];
      }
    }
    return undefined;
  }

  function recordTranslationCalls() {
    const translate = i18n.t.bind(i18n);
    i18n.t = (key, options) => {
      const text = translate(key, options);
      if (!appLanguage) {
        translationCalls.set(text, { key, options });
      }
      return text;
    };
  }

  // React reports each commit to this hook, the first one before any dialog can open.
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot(rendererId, root) {
      if (!i18n) {
        reactRoot = root;
        const fibers = [...listFibers(root.current)];
        i18n = fibers.find((fiber) => fiber.memoizedProps?.i18n)?.memoizedProps.i18n;
        if (i18n) {
          recordTranslationCalls();
        }
      }
    },
  };

  const setBrowserTimeout = window.setTimeout;
  window.setTimeout = (callback, delayMs, ...parameters) => {
    const runCallback = () => callback(...parameters);
    const holdOrRunCallback = () => heldCallbacks?.push(runCallback) ?? runCallback();
    return setBrowserTimeout(
      delayMs >= MIN_HELD_DELAY_MS ? holdOrRunCallback : runCallback,
      delayMs,
    );
  };

  /** A parameter with a digit, such as a size, may be a translation itself; a name is not. */
  function repeatTranslationCall(text) {
    const { key, options = {} } = translationCalls.get(text);
    const parameters = Object.entries(options).map(([name, value]) => {
      const isQuantity = typeof value === 'string' && value !== text && /\d/.test(value);
      return [name, isQuantity ? translateAgain(value) : value];
    });
    return i18n.t(key, { ...Object.fromEntries(parameters), lng: i18n.language, lngs: undefined });
  }

  /** Translates the longest runs of lines, sentences and list items in `text` that were recorded. */
  function translateAgain(text) {
    const parts = text.split(TEXT_SEPARATOR_PATTERN).filter(Boolean);
    let translatedText = '';
    while (parts.length > 0) {
      const isRecordedUpTo = (_, index) => translationCalls.has(parts.slice(0, index + 1).join(''));
      const partCount = parts.findLastIndex(isRecordedUpTo) + 1;
      translatedText +=
        partCount > 0 ? repeatTranslationCall(parts.splice(0, partCount).join('')) : parts.shift();
    }
    return translatedText;
  }

  function listOverlayTextNodes() {
    return [...document.querySelectorAll('[role=dialog] *, [role=alert] *')]
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node instanceof Text);
  }

  /**
   * A dialog, sheet or toast receives texts already translated, and keeps them while open. It may
   * join them with texts of its own, which follow the language.
   */
  function translateOverlays() {
    for (const node of listOverlayTextNodes()) {
      if (node.data !== translationsByNode.get(node)?.translatedText) {
        const translatedText = translateAgain(node.data);
        translationsByNode.set(node, { originalText: node.data, translatedText });
        node.data = translatedText;
      }
    }
  }

  function restoreOverlays() {
    for (const [node, { originalText, translatedText }] of translationsByNode) {
      if (node.data === translatedText) {
        node.data = originalText;
      }
    }
    translationsByNode.clear();
  }

  /** Sets the `fontScale` of every useWindowDimensions(), which react-native-web fixes at 1. */
  function setWindowFontScale(fontScale) {
    for (const fiber of listFibers(reactRoot.current)) {
      for (let hook = fiber.memoizedState; hook; hook = hook.next) {
        const dimensions = hook.queue && hook.memoizedState;
        if (dimensions?.fontScale && dimensions.fontScale !== fontScale) {
          hook.queue.dispatch({ ...dimensions, fontScale });
        }
      }
    }
  }

  function scaleText(element, scale) {
    element.unscaledFont ??= {
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    };
    Object.assign(element.style, element.unscaledFont);
    if (scale !== 1) {
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
    element.fontScale = scale;
  }

  const isTruncated = (element) =>
    element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 2;

  function shrinkToFit(element, minimumFontSize) {
    let scale = element.fontScale ?? 1;
    const minScale = (scale * minimumFontSize) / parseFloat(getComputedStyle(element).fontSize);
    while (isTruncated(element) && scale > minScale) {
      scale = Math.max(minScale, scale - 0.04);
      scaleText(element, scale);
    }
  }

  /** Applies allowFontScaling, maxFontSizeMultiplier and adjustsFontSizeToFit as a phone does. */
  function scaleTexts(fontScale) {
    for (const element of document.querySelectorAll('#root :is([dir], [dir] span, input)')) {
      const isScalable = findProp(element, 'allowFontScaling') ?? true;
      const maxScale = isScalable ? findProp(element, 'maxFontSizeMultiplier') : 1;
      const scale = Math.min(fontScale, maxScale ?? Infinity);
      if (scale !== (element.fontScale ?? 1)) {
        scaleText(element, scale);
      }
      if (findProp(element, 'adjustsFontSizeToFit')) {
        shrinkToFit(element, findProp(element, 'minimumFontSize'));
      }
    }
  }

  /** Chromium scrolls even a clipped View to reveal a target; a phone cannot. */
  function resetClippedViews() {
    for (const element of document.querySelectorAll('#root div')) {
      if (element.scrollTop > 0 && !('getScrollResponder' in element)) {
        element.scrollTop = 0;
      }
    }
  }

  const waitForFrame = () => new Promise(requestAnimationFrame);

  window.emulation = {
    /** Keeps toasts and self-hiding controls on screen until `releaseTimers`. */
    holdTimers() {
      heldCallbacks = [];
    },

    releaseTimers() {
      heldCallbacks.forEach((callback) => setBrowserTimeout(callback, MIN_HELD_DELAY_MS));
      heldCallbacks = null;
    },

    /** Switches as the Language setting does. Without `language`, returns to the app's own. */
    async setLanguage(language) {
      if (language || appLanguage) {
        appLanguage ??= i18n.language;
        restoreOverlays();
        await i18n.changeLanguage(language ?? appLanguage);
        appLanguage = language && appLanguage;
      }
    },

    scrollToElement(element) {
      element.scrollIntoView();
      resetClippedViews();
    },

    /** Affects only what is mounted, so it is repeated until the layout has settled. */
    async updateTexts(fontScale) {
      // React Navigation sets the body's height, and stops updating it once a screen has crashed.
      document.body.style.height = '100%';
      setWindowFontScale(fontScale);
      await waitForFrame();
      if (appLanguage) {
        translateOverlays();
      }
      scaleTexts(fontScale);
      resetClippedViews();
      await waitForFrame();
    },
  };
}
