package mail

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"github.com/samber/lo"
)

var (
	//go:embed templates
	templateFiles embed.FS

	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/email.html.tmpl"))
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/email.txt.tmpl"))
)

// tone holds one of the app's status colors, with its tint, for each theme.
type tone struct{ Light, LightTint, Dark, DarkTint string }

var (
	toneAccent  = tone{"#1B6E25", "#E1ECE3", "#62C268", "#0D190E"}
	toneInfo    = tone{"#0A5CAD", "#DFEAF4", "#6CB4FF", "#0E1721"}
	toneWarning = tone{"#855000", "#EFE8DE", "#FFB340", "#211708"}
	toneError   = tone{"#B81D1D", "#F6E2E2", "#FF6B6B", "#210E0E"}
)

// content is the data of both templates, which omit its empty fields.
type content struct {
	Subject string
	Tone    tone
	Badge   string
	Heading string
	Intro   string
	Code    string
	Details []detail
	Rows    []row
	Note    string
	// TimeZone is set if the content has a time of day.
	TimeZone string
}

type detail struct{ Label, Value string }

// SplitLines returns the lines of Value.
func (d detail) SplitLines() []string {
	return strings.Split(d.Value, "\n")
}

type row struct{ Title, Subtitle string }

func formatCount(count int, singular, plural string) string {
	return fmt.Sprintf("%d %s", count, lo.Ternary(count == 1, singular, plural))
}

// joinParts joins the parts that are not empty.
func joinParts(parts ...string) string {
	return strings.Join(lo.Compact(parts), " · ")
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
