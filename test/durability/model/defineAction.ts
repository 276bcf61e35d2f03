import fc from 'fast-check';

/** Selects one element of a list whose length is known only when the action runs. */
export const indexArbitrary = fc.nat({ max: 11 });

export function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** `run(model, services, parameters)` applies the action to the app and to the model. */
export function defineAction(name: string, weight: number, parameterArbitraries, run) {
  const arbitrary = fc.record(parameterArbitraries).map((parameters) => ({
    run: (model, services) => run(model, services, parameters),
    toString: () => `${name} ${JSON.stringify(parameters)}`,
  }));
  return { weight, arbitrary };
}

/** Like `defineAction`, on one of the rentals. It does nothing while there is none. */
export function defineRentalAction(name: string, weight: number, parameterArbitraries, run) {
  const arbitraries = { rentalIndex: indexArbitrary, ...parameterArbitraries };
  return defineAction(name, weight, arbitraries, async (model, services, parameters) => {
    const rental = selectItem(model.rentals, parameters.rentalIndex);
    if (rental) {
      await run({ model, rental, services, rentalId: rental.id, ...parameters });
    }
  });
}

export function expectRefusal(action: Promise<unknown>, code: string) {
  return expect(action).rejects.toMatchObject({ code });
}
