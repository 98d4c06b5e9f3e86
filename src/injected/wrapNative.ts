type Interceptor<Self> = (
  callNative: (nativeArguments?: unknown[]) => unknown,
  self: Self,
  callArguments: unknown[],
) => unknown;

const nativesByProxy = new WeakMap<object, object>();

/** Returns callback with its errors discarded, since they would reach the page's error handlers. */
export function suppressErrors<Arguments extends unknown[]>(
  callback: (...callArguments: Arguments) => void,
): (...callArguments: Arguments) => void {
  return (...callArguments) => {
    try {
      callback(...callArguments);
    } catch {}
  };
}

/** A proxy keeps the native function's name, length and properties. */
function replaceFunction<Self extends object>(
  owner: Self,
  name: string,
  field: 'value' | 'set',
  intercept: Interceptor<Self>,
): void {
  const descriptor = Object.getOwnPropertyDescriptor(owner, name);
  const native = descriptor?.[field];
  if (typeof native !== 'function') {
    return;
  }
  const proxy = new Proxy(native, {
    apply: (target, self, callArguments) =>
      intercept(
        (nativeArguments = callArguments) =>
          Reflect.apply(target, self, nativeArguments),
        self,
        callArguments,
      ),
    construct: (target, callArguments, newTarget) =>
      intercept(
        () => Reflect.construct(target, callArguments, newTarget),
        owner,
        callArguments,
      ) as object,
  });
  nativesByProxy.set(proxy, nativesByProxy.get(native) ?? native);
  Reflect.defineProperty(owner, name, { ...descriptor, [field]: proxy });
}

export function wrapMethod<Self extends object>(
  owner: Self,
  name: keyof Self & string,
  intercept: Interceptor<Self>,
): void {
  replaceFunction(owner, name, 'value', intercept);
}

export function wrapSetter<Self extends object>(
  owner: Self,
  name: keyof Self & string,
  intercept: Interceptor<Self>,
): void {
  replaceFunction(owner, name, 'set', intercept);
}

/** Returns an interceptor that calls listener after each native call and changes nothing. */
export function observeCalls<Self>(
  listener: (self: Self, callArguments: unknown[], result: unknown) => void,
): Interceptor<Self> {
  const notifyListener = suppressErrors(listener);
  return (callNative, self, callArguments) => {
    const result = callNative();
    notifyListener(self, callArguments, result);
    return result;
  };
}

/** Makes toString of each proxy return the text of its native function. */
export function preserveFunctionSources(): void {
  const nativeToString = Function.prototype.toString;
  wrapMethod(Function.prototype, 'toString', (_, self) =>
    nativeToString.call(nativesByProxy.get(self) ?? self),
  );
}
