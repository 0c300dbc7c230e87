package httpapi

import (
	"context"
	"net"

	"github.com/labstack/echo/v4"

	"foyer/server/api"
)

type clientAddressKey struct{}

// newIPExtractor trusts only the given proxies. Echo's defaults also trust every private address,
// which would let a phone on the office network choose its own rate limit key.
func newIPExtractor(trustedProxies []*net.IPNet) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, proxyRange := range trustedProxies {
		options = append(options, echo.TrustIPRange(proxyRange))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

// attachClientAddress passes the address to generated handlers, which receive no echo.Context.
func attachClientAddress(next api.StrictHandlerFunc, _ string) api.StrictHandlerFunc {
	return func(c echo.Context, request any) (any, error) {
		c.SetRequest(c.Request().WithContext(context.WithValue(c.Request().Context(), clientAddressKey{}, c.RealIP())))
		return next(c, request)
	}
}

func getClientAddress(ctx context.Context) string {
	address, _ := ctx.Value(clientAddressKey{}).(string)
	return address
}
