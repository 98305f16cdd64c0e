import { getOppositeNode, isSupplyNode, type Branch, type NetworkNode } from './network';

/** A path of least resistance from the start of a search to `node`, as a linked list that leads back to the start. */
export interface Route {
  node: NetworkNode;
  resistanceOhms: number;
  lastStep?: { branch: Branch; previous: Route };
}

/** Whether a search may leave `node` through `branch`. */
export type BranchFilter = (branch: Branch, node: NetworkNode) => boolean;

/**
 * Dijkstra's search by resistance. Returns a route to each reachable node, in ascending order. A route ends at a supply,
 * and never enters one of `excludedNodes`.
 */
export function findRoutes(start: NetworkNode, canTraverse: BranchFilter, excludedNodes: NetworkNode[] = []): Route[] {
  const routes: Route[] = [];
  const queue: Route[] = [{ node: start, resistanceOhms: 0 }];
  const lowestOhms = new Map<NetworkNode, number>().set(start, 0);
  for (const node of excludedNodes) lowestOhms.set(node, 0);
  for (let route = queue.shift(); route; route = queue.shift()) {
    if (route.resistanceOhms !== lowestOhms.get(route.node)) continue;
    routes.push(route);
    if (isSupplyNode(route.node)) continue;
    for (const branch of route.node.branches) {
      const node = getOppositeNode(branch, route.node);
      const resistanceOhms = route.resistanceOhms + branch.resistanceOhms;
      if (resistanceOhms >= (lowestOhms.get(node) ?? Infinity) || !canTraverse(branch, route.node)) continue;
      lowestOhms.set(node, resistanceOhms);
      let index = queue.length;
      while (index > 0 && queue[index - 1].resistanceOhms > resistanceOhms) index--;
      queue.splice(index, 0, { node, resistanceOhms, lastStep: { branch, previous: route } });
    }
  }
  return routes;
}

/** Lists the route's branches from the start of the search. */
export function listRouteBranches({ lastStep }: Route): Branch[] {
  return lastStep ? [...listRouteBranches(lastStep.previous), lastStep.branch] : [];
}

export function listRouteNodes({ node, lastStep }: Route): NetworkNode[] {
  return lastStep ? [...listRouteNodes(lastStep.previous), node] : [node];
}
