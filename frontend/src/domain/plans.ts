import type { Catalog, Household } from './records'

export type Plan = Catalog['plans'][number]
export type LimitName = keyof Plan['limits']
export type FeatureName = Plan['features'][number]

/** Returns the household's plan as the server last reported it. The server applies expiry. */
export function getPlan(catalog: Pick<Catalog, 'plans'>, household: Pick<Household, 'plan'>): Plan {
  const plan = catalog.plans.find(({ code }) => code === household.plan)
  if (!plan) throw new Error(`The catalog has no plan with code=${household.plan}`)
  return plan
}

export function findLowestPlanWithFeature(
  catalog: Pick<Catalog, 'plans'>,
  featureName: FeatureName
): Plan | undefined {
  return catalog.plans.find(({ features }) => features.includes(featureName))
}
