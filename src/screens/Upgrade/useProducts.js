import { useEffect, useState } from "react";

import { useServices } from "@/hooks/useServices";

/**
 * Returns { products, reloadProducts }. products is null while loading, and empty when the
 * store is unavailable or offers nothing.
 */
export const useProducts = () => {
    const { billing } = useServices();
    const [products, setProducts] = useState(null);

    useEffect(() => {
        if (products === null) {
            billing.getProducts().then(setProducts, () => setProducts([]));
        }
    }, [billing, products]);

    return { products, reloadProducts: () => setProducts(null) };
};
