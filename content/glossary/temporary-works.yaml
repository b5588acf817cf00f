- en: scaffolding
  zh: 棚架
  synonyms: [scaffold]
  zhSynonyms: [鷹架]
  site: [棚]
  mainland: [脚手架]
  chapter: 59I
  definition: A temporary frame of bamboo or metal that gives workers a platform and access at height.
  definitionZh: 以竹或金屬搭建的臨時構架，為高處工作提供平台及通道。
  related: [working-platform, bamboo-scaffolding, metal-scaffolding, form-5]
- en: bamboo scaffolding
  zh: 竹棚架
  synonyms: [bamboo scaffold]
  zhSynonyms: [竹棚]
  mainland: [竹脚手架]
  definition: Scaffolding of bamboo poles lashed with nylon strips, long used on Hong Kong buildings for construction and repair.
  definitionZh: 以尼龍篾綁紮竹枝而成的棚架，香港的建造及維修工程沿用已久。
  related: [double-row-scaffold, kao-jue, mao-jue, nylon-strip]
- en: metal scaffolding
  zh: 金屬棚架
  synonyms: [metal scaffold, steel scaffolding, steel scaffold]
  zhSynonyms: [金屬棚]
  site: [鐵棚, 鐵架, 通架]
  mainland: [钢管脚手架]
  definition: Scaffolding assembled from steel or aluminium tubes, frames or modular parts.
  definitionZh: 以鋼或鋁製的通管、框架或組件裝嵌而成的棚架。
  related: [tube-and-fitting-scaffold, system-scaffold, frame-scaffold]
- en: double-row scaffold
  zh: 雙行棚架
  synonyms: [double-layered scaffold, double-layered bamboo scaffold, independent tied scaffold]
  zhSynonyms: [雙行竹棚架, 雙層棚架]
  site: [雙行棚, 雙排棚]
  mainland: [双排脚手架]
  definition: A scaffold with inner and outer rows of uprights that carry working platforms between them; the usual form for external wall work.
  definitionZh: 設有內外兩行直杆、中間承托工作平台的棚架，是外牆工程的常用形式。
  related: [single-row-scaffold, working-platform, bamboo-scaffolding]
- en: single-row scaffold
  zh: 單行棚架
  synonyms: [single-layered scaffold]
  zhSynonyms: [單行竹棚架]
  site: [單行棚, 單排棚]
  mainland: [单排脚手架]
  definition: A scaffold with one row of uprights. In bamboo it serves as a frame for screens and cannot carry a proper working platform.
  definitionZh: 只有一行直杆的棚架；單行竹棚只作圍網支架，不能承托合規格的工作平台。
  related: [double-row-scaffold, protective-screen]
- en: truss-out scaffold
  zh: 懸空式棚架
  abbreviations: [TOS]
  synonyms: [truss-out bamboo scaffold]
  zhSynonyms: [懸空式竹棚架, 外伸桁架式竹棚架]
  site: [吊棚, 狗臂架棚, 飛棚]
  definition: A small scaffold standing on steel brackets bolted to an external wall, used for local repairs to windows, pipes and air conditioners.
  definitionZh: 以錨固於外牆的狗臂架承托的小型棚架，用於窗戶、喉管及冷氣機等局部維修。
  related: [scaffold-bracket, bamboo-scaffolding, independent-lifeline]
- en: signboard scaffold
  zh: 招牌棚架
  zhSynonyms: [招牌竹棚架]
  site: [招牌棚]
  definition: A bamboo scaffold hung out over the street on wires to erect, repair or remove a projecting sign.
  definitionZh: 以鋼索吊掛、伸出街道上空的竹棚，用以安裝、維修或拆除伸出式招牌。
  related: [projecting-signboard, bamboo-scaffolding]
- en: mixed scaffold
  zh: 混合式棚架
  synonyms: [metal-bamboo scaffold, hybrid scaffold]
  zhSynonyms: [金屬竹混合棚架, 竹通混合棚架]
  site: [混合棚, 竹通混合棚]
  definition: A scaffold that uses metal tubes for the main load-bearing members and bamboo for the secondary ones.
  definitionZh: 以金屬通管作主要承重構件、竹枝作次要構件的棚架。
  related: [bamboo-scaffolding, metal-scaffolding]
- en: tube-and-fitting scaffold
  zh: 管扣式棚架
  synonyms: [tubular scaffold, tube-and-coupler scaffold]
  zhSynonyms: [鋼管棚架]
  site: [喉通棚]
  mainland: [扣件式钢管脚手架]
  definition: A metal scaffold of loose tubes clamped together with couplers, adaptable to irregular shapes.
  definitionZh: 以扣件連接散裝鋼管而成的金屬棚架，可配合不規則的外形。
  related: [scaffold-tube, scaffold-coupler, system-scaffold]
- en: system scaffold
  zh: 組件式棚架
  synonyms: [modular scaffold, proprietary scaffold]
  zhSynonyms: [系統棚架]
  definition: A proprietary scaffold whose standard-length parts lock together at fixed connection points.
  definitionZh: 由標準長度組件在固定節點互相鎖合而成的專利棚架。
  related: [ringlock-scaffold, cuplock-scaffold, frame-scaffold]
- en: frame scaffold
  zh: 門式棚架
  synonyms: [door-type scaffold, H-frame scaffold]
  zhSynonyms: [框架式棚架]
  site: [門式架, 通架]
  mainland: [门式脚手架]
  definition: A scaffold of welded portal frames stacked on pins and joined by cross braces, also used to support formwork.
  definitionZh: 以焊接門形框架疊高、再用交叉斜撐連接的棚架，亦用作承托模板。
  related: [cross-bracing, joint-pin, base-jack]
- en: ringlock scaffold
  zh: 盤扣式棚架
  synonyms: [ringlock, ring lock scaffolding]
  site: [盤扣架]
  mainland: [盘扣式脚手架]
  definition: A system scaffold in which horizontals and diagonals are wedged into perforated rosettes on the uprights.
  definitionZh: 橫杆及斜杆以楔銷鎖入直杆上帶孔圓盤的組件式棚架。
  related: [system-scaffold, cuplock-scaffold]
- en: cuplock scaffold
  zh: 碗扣式棚架
  synonyms: [cuplock, cuplok]
  mainland: [碗扣式脚手架]
  definition: A system scaffold in which the ends of horizontals are clamped between a fixed cup and a rotating cup on each upright.
  definitionZh: 橫杆末端由直杆上的固定碗及旋轉碗夾緊的組件式棚架。
  related: [system-scaffold, ringlock-scaffold]
- en: mobile scaffold
  zh: 流動式棚架
  synonyms: [mobile tower, tower scaffold, scaffold tower, mobile working platform, aluminium tower]
  zhSynonyms: [流動工作平台, 流動式工作台]
  site: [鋁架]
  mainland: [移动式脚手架]
  definition: A free-standing scaffold tower on lockable wheels, moved only when nobody is on it.
  definitionZh: 裝有可鎖腳輪的獨立塔架，須在架上無人時才可移動。
  related: [castor, outrigger, working-platform]
- en: birdcage scaffold
  zh: 滿堂棚架
  synonyms: [birdcage]
  site: [滿堂紅, 滿堂架]
  mainland: [满堂脚手架]
  definition: A grid of uprights filling a room and decked on top, for work on a high ceiling.
  definitionZh: 直杆佈滿室內、頂部鋪板的棚架，供高天花工程使用。
  related: [scaffolding, working-platform]
- en: cantilever scaffold
  zh: 懸臂式棚架
  synonyms: [cantilevered scaffold]
  mainland: [悬挑脚手架]
  definition: A scaffold built on beams that project from the building instead of standing on the ground.
  definitionZh: 不從地面搭起，而由伸出建築物的橫樑承托的棚架。
  related: [truss-out-scaffold, scaffold-bracket]
- en: slung scaffold
  zh: 吊索式棚架
  synonyms: [hanging scaffold]
  chapter: "59AC"
  definition: A platform hung at a fixed level by ropes, chains or rigid members, with no means of raising or lowering it.
  definitionZh: 以纜索、鏈條或剛性構件懸掛於固定高度、不能升降的工作台。
  related: [scaffolding, suspended-working-platform]
- en: trestle scaffold
  zh: 架柱式棚架
  synonyms: [trestle, trestle platform]
  definition: A low platform of boards laid across folding or fixed trestles.
  definitionZh: 把橋板架於可摺合或固定支架上而成的矮工作台。
  related: [scaffold-board, hop-up-platform]
- en: lift shaft platform
  zh: 升降機槽工作平台
  synonyms: [lift shaft scaffold]
  zhSynonyms: [升降機槽棚架]
  mainland: [电梯井操作平台]
  definition: A temporary deck or scaffold inside a lift shaft for builder's work and lift installation.
  definitionZh: 設於升降機槽內的臨時平台或棚架，供建築及升降機安裝工程使用。
  related: [lift-shaft-gate, working-platform, permit-to-work]
- en: slope scaffold
  zh: 斜坡棚架
  synonyms: [slope working platform]
  site: [斜坡棚]
  mainland: [边坡脚手架]
  definition: Scaffolding stepped up a slope face to carry workers and drilling rigs for stabilisation works.
  definitionZh: 沿坡面逐級搭建的棚架，承托進行鞏固工程的工人及鑽機。
  related: [scaffolding, soil-nail]
- en: working platform
  zh: 工作平台
  synonyms: [work platform]
  zhSynonyms: [工作台]
  mainland: [操作平台, 作业平台]
  chapter: "59I"
  definition: A closely boarded surface, with guard rails and toe boards, on which people stand to work at height.
  definitionZh: 密鋪板料並設有護欄及底護板、供人在高處站立工作的台面。
  related: [guard-rail, toe-board, scaffold-board]
- en: scaffold standard
  zh: 直杆
  synonyms: [standard, upright, scaffold post]
  zhSynonyms: [豎杆, 直桿]
  site: [針, 企柱]
  mainland: [立杆]
  definition: A vertical scaffold member that carries the load down to the ground or to a bracket.
  definitionZh: 把荷載傳至地面或托架的棚架垂直構件。
  related: [ledger, base-jack, mao-jue]
- en: ledger
  zh: 橫杆
  synonyms: [scaffold ledger]
  zhSynonyms: [大橫杆, 橫桿]
  site: [牽]
  mainland: [纵向水平杆]
  definition: A horizontal member that runs along a scaffold and links its uprights.
  definitionZh: 沿棚架長度方向連繫各直杆的水平構件。
  related: [scaffold-standard, scaffold-transom]
- en: scaffold transom
  zh: 小橫杆
  synonyms: [board bearer]
  zhSynonyms: [小橫桿]
  mainland: [横向水平杆, 小横杆]
  definition: A short member spanning between the inner and outer ledgers to carry the platform boards.
  definitionZh: 橫跨內外兩行橫杆、承托平台板的短構件。
  related: [ledger, scaffold-board]
- en: putlog
  zh: 連牆器
  synonyms: [putlog tie]
  zhSynonyms: [連牆件]
  site: [拉掹, 拉猛]
  mainland: [连墙件]
  definition: In Hong Kong bamboo scaffolding, a steel tie paired with a short strut that holds the scaffold to the wall. In British use, a cross tube with one end bearing in the wall.
  definitionZh: 在香港竹棚中，由金屬拉條及短撐組成、把棚架繫於牆身的裝置；英國用法則指一端擱入牆內的短橫杆。
  related: [scaffold-tie, bamboo-scaffolding, typhoon-precautions]
- en: scaffold tie
  zh: 棚架繫件
  synonyms: [scaffold anchor, scaffold wall tie]
  zhSynonyms: [連牆器]
  mainland: [连墙件]
  definition: A connection that anchors a scaffold to the building so that it cannot sway, buckle or overturn.
  definitionZh: 把棚架錨固於建築物的連接件，防止棚架搖擺、壓曲或翻倒。
  related: [putlog, metal-scaffolding]
- en: raker
  zh: 斜撐
  synonyms: [raking strut, inclined prop]
  zhSynonyms: [斜杆]
  mainland: [抛撑]
  definition: An inclined member that bears on the ground or a structure to steady a scaffold, form or wall.
  definitionZh: 支承於地面或結構上的傾斜構件，用以穩定棚架、模板或牆身。
  related: [cross-bracing, raking-shore]
- en: cross bracing
  zh: 交叉斜撐
  synonyms: [cross brace, X-bracing, diagonal bracing]
  zhSynonyms: [交叉撐]
  site: [較剪撐]
  mainland: [剪刀撑]
  definition: Diagonal members fixed in an X to stop a scaffold or frame from racking sideways.
  definitionZh: 以交叉形式安裝的斜杆，防止棚架或構架側向變形。
  related: [raker, lacing, frame-scaffold]
- en: scaffold lift
  zh: 棚層
  synonyms: [lift height]
  mainland: [步距]
  definition: One level of a scaffold, measured between successive ledgers.
  definitionZh: 棚架的一層，即上下兩道橫杆之間的高度。
  related: [scaffold-bay, ledger]
- en: scaffold bay
  zh: 棚架跨距
  synonyms: [bay length]
  mainland: [立杆纵距]
  definition: The space between two neighbouring uprights along the face of a scaffold.
  definitionZh: 沿棚架立面兩支相鄰直杆之間的距離。
  related: [scaffold-lift, scaffold-standard]
- en: kao jue
  zh: 篙竹
  synonyms: [kao chuk, pole bamboo]
  definition: The thinner bamboo species in Hong Kong scaffolds, used for intermediate uprights, ledgers and bracing.
  definitionZh: 香港竹棚所用較幼的竹種，用作中間直杆、橫杆及斜撐。
  related: [mao-jue, bamboo-scaffolding]
- en: mao jue
  zh: 毛竹
  synonyms: [mao chuk, moso bamboo]
  zhSynonyms: [茅竹]
  definition: The thick, strong bamboo species used for the main posts and bottom ledgers of a scaffold.
  definitionZh: 粗身而堅韌的竹種，用作棚架的主柱及底層橫杆。
  related: [kao-jue, fir-pole]
- en: fir pole
  zh: 杉木
  synonyms: [China fir pole]
  site: [杉]
  mainland: [杉篙]
  definition: A round softwood pole used as a main post or bearer in a heavily loaded bamboo scaffold.
  definitionZh: 圓形軟木杆，在受力較大的竹棚中用作主柱或承托構件。
  related: [mao-jue, bamboo-theatre]
- en: nylon strip
  zh: 尼龍篾
  synonyms: [nylon tie, lashing strip]
  zhSynonyms: [尼龍帶]
  site: [膠篾, 篾]
  definition: The flat plastic strip wound and twisted by hand to lash bamboo members together.
  definitionZh: 以人手纏繞扭緊、用來綁紮竹枝的扁身膠帶。
  related: [bamboo-scaffolding, kao-jue]
- en: scaffold bracket
  zh: 狗臂架
  synonyms: [steel bracket, metal bracket, triangular bracket]
  zhSynonyms: [金屬托架, 三角架]
  site: [狗臂]
  mainland: [三角托架]
  definition: A triangular steel support fixed to structural concrete with anchor bolts to carry scaffold posts.
  definitionZh: 以錨栓固定於結構混凝土的三角形鋼托架，用以承托棚架直杆。
  related: [truss-out-scaffold, anchor-bolt]
- en: scaffold board
  zh: 橋板
  synonyms: [scaffold plank, plank, platform board]
  zhSynonyms: [棚板, 踏板]
  site: [跳板]
  mainland: [脚手板]
  definition: A timber or metal plank that forms the deck of a working platform or gangway.
  definitionZh: 鋪成工作平台或通道台面的木板或金屬板。
  related: [working-platform, toe-board]
- en: toe board
  zh: 底護板
  synonyms: [toeboard, kickboard]
  zhSynonyms: [踢腳板]
  mainland: [挡脚板]
  definition: An upright board along the edge of a platform that stops tools, materials and feet from slipping off.
  definitionZh: 豎設於平台邊緣的擋板，防止工具、物料或腳部滑出。
  related: [guard-rail, working-platform, falling-object]
- en: guard rail
  zh: 護欄
  synonyms: [top guard rail, top rail, guardrail]
  zhSynonyms: [高護欄]
  site: [圍欄]
  mainland: [防护栏杆]
  definition: A rigid rail along a platform, opening or floor edge that stops people from falling.
  definitionZh: 沿平台、孔洞或樓邊裝設的堅固欄杆，防止有人墮下。
  related: [intermediate-guard-rail, toe-board, edge-protection]
- en: intermediate guard rail
  zh: 中間護欄
  synonyms: [mid rail, midrail]
  zhSynonyms: [中護欄]
  site: [中欄]
  definition: The rail between the top rail and the toe board that closes the gap a person could fall through.
  definitionZh: 位於高護欄與底護板之間的欄杆，防止有人從空隙墮下。
  related: [guard-rail, toe-board]
- en: scaffold tube
  zh: 棚架鋼管
  synonyms: [scaffold pipe]
  site: [喉通, 鐵通]
  mainland: [脚手架钢管]
  definition: A plain round steel tube, normally 48.3 mm across, used for scaffold members, lacing and temporary rails.
  definitionZh: 外徑一般為48.3毫米的圓鋼管，用作棚架構件、繫杆及臨時欄杆。
  related: [scaffold-coupler, tube-and-fitting-scaffold]
- en: scaffold coupler
  zh: 棚架扣件
  synonyms: [scaffold clamp, scaffold fitting, scaffold clip]
  zhSynonyms: [管扣]
  mainland: [扣件]
  definition: A bolted clamp that joins scaffold tubes by friction.
  definitionZh: 以螺栓收緊、靠摩擦力連接棚架鋼管的夾具。
  related: [right-angle-coupler, swivel-coupler]
- en: right-angle coupler
  zh: 直角扣件
  synonyms: [double coupler, fixed coupler]
  site: [死扣]
  mainland: [十字扣件]
  definition: A load-bearing clamp that holds two tubes at ninety degrees.
  definitionZh: 把兩支鋼管固定成直角的承重扣件。
  related: [swivel-coupler, scaffold-coupler]
- en: swivel coupler
  zh: 旋轉扣件
  synonyms: [swivel clamp]
  site: [生扣]
  definition: A clamp with two pivoting halves that joins tubes at any angle, mainly for bracing.
  definitionZh: 兩半可相對轉動的扣件，能以任何角度連接鋼管，多用於斜撐。
  related: [right-angle-coupler, cross-bracing]
- en: joint pin
  zh: 連接銷
  synonyms: [spigot pin, coupling pin]
  mainland: [连接棒]
  definition: An internal connector that aligns and joins scaffold tubes or frames end to end.
  definitionZh: 插入管內的接駁件，使鋼管或框架首尾對準相連。
  related: [frame-scaffold, scaffold-tube]
- en: base jack
  zh: 可調校底座
  synonyms: [adjustable base plate, jack base, screw jack]
  site: [底托]
  mainland: [可调底座]
  definition: A threaded foot that levels a scaffold or falsework upright and passes its load to the sole board.
  definitionZh: 帶螺紋的腳座，用以調平棚架或臨時支架的直杆，並把荷載傳至墊板。
  related: [sole-board, u-head]
- en: sole board
  zh: 墊板
  synonyms: [sole plate]
  zhSynonyms: [底墊板]
  definition: A timber or steel spreader under the feet of a scaffold or prop that reduces the pressure on the ground.
  definitionZh: 放在棚架或支柱腳下的木板或鋼板，用以分散對地面的壓力。
  related: [base-jack, scaffold-standard]
- en: castor
  zh: 腳輪
  synonyms: [caster, castor wheel]
  site: [轆]
  mainland: [万向轮]
  definition: A swivelling wheel with a brake, fitted to the leg of a mobile scaffold.
  definitionZh: 裝於流動式棚架腳部、附有鎖掣的轉向輪。
  related: [mobile-scaffold, outrigger]
- en: outrigger
  zh: 支腳
  synonyms: [stabiliser]
  zhSynonyms: [舷外支架, 外伸支架]
  mainland: [支腿]
  definition: A leg that extends from a tower scaffold, crane or other plant to widen its base against overturning.
  definitionZh: 從塔架、起重機或其他機械伸出的支撐腳，藉擴闊底部防止翻倒。
  related: [mobile-scaffold, overturning]
- en: catch fan
  zh: 斜柵
  synonyms: [catchfan, protective fan, scaffold fan]
  zhSynonyms: [斜棚]
  mainland: [防护挑棚]
  definition: A sloping, sheeted shelf that projects from a scaffold to intercept falling objects.
  definitionZh: 從棚架向外伸出並鋪有板料的傾斜擋棚，用以截住下墮物件。
  related: [catch-platform, protective-screen, falling-object]
- en: catch platform
  zh: 墜台
  synonyms: [crash deck]
  zhSynonyms: [墜物承接台]
  mainland: [防护棚]
  definition: A strong deck above a walkway or beneath the work that stops falling debris from reaching people below.
  definitionZh: 設於行人道上方或施工位置下方的堅固平台，防止碎料擊中下面的人。
  related: [catch-fan, gantry, hoarding]
- en: protective screen
  zh: 保護幕
  synonyms: [screen cover, scaffold sheeting]
  zhSynonyms: [防護幕]
  definition: Netting or sheeting that encloses a scaffold to keep dust and debris within the works.
  definitionZh: 圍封棚架的網或布幕，防止塵埃及碎料飛出工程範圍。
  related: [scaffold-net, tarpaulin, catch-fan]
- en: scaffold net
  zh: 棚網
  synonyms: [scaffold netting, debris net, nylon mesh, protective net, scaffold mesh, fire-retardant net]
  zhSynonyms: [保護網, 棚架保護網, 尼龍網, 阻燃棚網]
  site: [圍網]
  mainland: [密目式安全网]
  definition: Fine mesh hung on the face of a scaffold to hold back small debris. It must be fire-retardant.
  definitionZh: 掛於棚架外側、阻擋細小碎料的密網，須具阻燃性能。
  related: [protective-screen, tarpaulin, safety-net]
- en: tarpaulin
  zh: 帆布
  synonyms: [tarp]
  zhSynonyms: [防水油布, 防水布]
  mainland: [篷布]
  definition: Heavy waterproof sheet used to screen scaffolds and to cover materials or bare slopes.
  definitionZh: 厚身防水布，用以圍封棚架或覆蓋物料及外露斜坡。
  related: [protective-screen, scaffold-net]
- en: gangway
  zh: 木板路
  synonyms: [temporary walkway]
  zhSynonyms: [跳板]
  mainland: [马道]
  definition: A temporary boarded route for people or barrows across a gap or between levels.
  definitionZh: 以板料鋪成的臨時通道，供人或手推車跨越空隙或往來不同高度。
  related: [scaffold-board, safe-means-of-access]
- en: stair tower
  zh: 樓梯塔架
  synonyms: [scaffold staircase, access tower, temporary staircase]
  zhSynonyms: [臨時樓梯]
  mainland: [梯笼]
  definition: A scaffold tower containing flights of steps, giving access to a deck or deep excavation.
  definitionZh: 內設梯級的塔架，供人上落平台或深挖掘坑。
  related: [safe-means-of-access, metal-scaffolding]
- en: loading platform
  zh: 卸貨平台
  synonyms: [loading bay platform, material landing platform]
  zhSynonyms: [上落料平台]
  site: [卸料台]
  mainland: [卸料平台]
  definition: A strengthened deck, often projecting from a floor edge, on which a crane lands materials.
  definitionZh: 經加固的平台，多從樓邊伸出，供起重機吊放物料。
  related: [working-platform, safe-working-load]
- en: scaffold tag
  zh: 棚架檢查牌
  synonyms: [scafftag]
  mainland: [脚手架验收牌]
  definition: A sign at the access point that shows whether a scaffold has been inspected and may be used.
  definitionZh: 掛在棚架入口的標示牌，顯示棚架是否已經檢查及可供使用。
  related: [form-5, competent-person]
- en: Form 5
  zh: 表格五
  synonyms: [scaffold inspection report, CSSR Form 5]
  zhSynonyms: [表格5, 棚架檢查報告]
  site: [棚紙]
  definition: "The statutory report that a competent person signs after inspecting a scaffold: before first use, at least every 14 days, and after alteration or bad weather."
  definitionZh: 合資格的人檢查棚架後簽署的法定報告；檢查須在首次使用前、最少每14天，以及改動或惡劣天氣後進行。
  related: [scaffolding, competent-person, construction-sites-safety-regulations]
- en: scaffold erection
  zh: 搭棚
  synonyms: [scaffolding work, erect scaffold]
  zhSynonyms: [搭建棚架, 棚架工程]
  mainland: [脚手架搭设]
  definition: The building of a scaffold by trained workers under the direct supervision of a competent person.
  definitionZh: 由曾受訓練的工人在合資格的人直接監督下搭建棚架。
  related: [scaffold-dismantling, scaffolding, competent-person]
- en: scaffold dismantling
  zh: 拆棚
  synonyms: [dismantle scaffold]
  zhSynonyms: [拆卸棚架]
  mainland: [脚手架拆除]
  definition: Taking a scaffold down from the top in a planned order, with ties removed only as each level is reached.
  definitionZh: 按預定次序由上而下拆除棚架，連牆器只可隨進度逐層拆去。
  related: [scaffold-erection, putlog]
- en: bamboo theatre
  zh: 戲棚
  synonyms: [matshed theatre, bamboo theater]
  zhSynonyms: [竹戲棚]
  definition: A large temporary hall of bamboo and fir poles put up for Cantonese opera at festivals.
  definitionZh: 以竹及杉搭成的大型臨時場館，供節誕上演粵劇。
  related: [bamboo-scaffolding, fir-pole]
- en: Code of Practice for Bamboo Scaffolding Safety
  zh: 竹棚架工作安全守則
  synonyms: [bamboo scaffolding code]
  definition: The Labour Department's approved code on the materials, erection, inspection and dismantling of bamboo scaffolds.
  definitionZh: 勞工處就竹棚架的物料、搭建、檢查及拆卸發出的認可工作守則。
  related: [bamboo-scaffolding, labour-department]
- en: formwork
  zh: 模板
  synonyms: [shuttering, shutter, form]
  zhSynonyms: [板模, 模板工程]
  site: [板]
  definition: The mould that holds fresh concrete in shape until it has hardened.
  definitionZh: 在新澆混凝土硬化前使其保持形狀的模具。
  related: [falsework, striking, form-tie, release-agent]
- en: timber formwork
  zh: 木模板
  synonyms: [plywood formwork, traditional formwork]
  site: [木板模, 木模]
  definition: Formwork cut and nailed on site from plywood and sawn timber.
  definitionZh: 在工地以夾板及木枋裁切釘成的模板。
  related: [film-faced-plywood, formwork-bearer]
- en: steel formwork
  zh: 鋼模板
  synonyms: [steel mould, metal formwork]
  zhSynonyms: [鋼模]
  site: [鐵模]
  definition: Heavy, durable formwork of stiffened steel plate for elements that are cast many times.
  definitionZh: 以加勁鋼板製成的耐用重型模板，適合多次重複澆築的構件。
  related: [large-panel-formwork, system-formwork]
- en: aluminium formwork
  zh: 鋁模板
  synonyms: [aluminum formwork, alu form]
  zhSynonyms: [鋁合金模板]
  site: [鋁模]
  definition: Light pinned panels, carried by hand from floor to floor, that form the walls and slabs of repetitive storeys.
  definitionZh: 以銷釘拼合、可人手逐層搬運的輕型模板，用於澆築標準樓層的牆及樓板。
  related: [system-formwork, steel-formwork]
- en: system formwork
  zh: 系統模板
  synonyms: [modular formwork, proprietary formwork]
  zhSynonyms: [組件式模板]
  mainland: [组合模板]
  definition: Factory-made reusable panels and fittings that assemble into forms of different sizes.
  definitionZh: 廠製而可重用的板件及配件，能組合成不同尺寸的模板。
  related: [aluminium-formwork, table-form]
- en: large panel formwork
  zh: 大型模板
  synonyms: [gang form, gang formwork]
  zhSynonyms: [大型鋼模板]
  site: [大鐵模]
  mainland: [大模板]
  definition: Storey-high wall forms moved whole by crane, common in public housing blocks.
  definitionZh: 以起重機整件吊運、高度達一層樓的牆模板，常用於公營房屋。
  related: [steel-formwork, wall-formwork]
- en: table form
  zh: 枱模
  synonyms: [table formwork, flying form]
  zhSynonyms: [台模, 飛模]
  definition: A slab form built with its supports as one unit and moved to the next bay without dismantling.
  definitionZh: 樓板模板連支架組成的整體單元，毋須拆散便可移至下一跨。
  related: [soffit-formwork, system-formwork]
- en: climbing formwork
  zh: 爬升模板
  synonyms: [jump form, climbform, self-climbing formwork, jumpform, climbing form]
  zhSynonyms: [爬模, 跳模]
  definition: Wall formwork anchored to the previous pour and raised one lift at a time, typically for cores and pylons.
  definitionZh: 錨固於已澆築部分並逐段提升的牆模板，多用於核心筒及橋塔。
  related: [slipform, wall-formwork]
- en: slipform
  zh: 滑模
  synonyms: [slip formwork, sliding formwork]
  zhSynonyms: [滑動模板]
  definition: A form that is jacked along continuously while concrete is placed, giving a structure without construction joints.
  definitionZh: 一面澆築混凝土、一面以千斤頂連續推移的模板，使結構不留施工縫。
  related: [climbing-formwork, formwork]
- en: permanent formwork
  zh: 永久模板
  synonyms: [left-in formwork, lost formwork, sacrificial formwork]
  mainland: [免拆模板]
  definition: Formwork that stays in the finished structure, such as metal decking or precast planks.
  definitionZh: 留在完成結構內而不拆除的模板，例如壓型鋼板或預製板。
  related: [formwork, void-former]
- en: tunnel form
  zh: 隧道模
  synonyms: [tunnel formwork]
  definition: A room-sized steel form that casts the walls and the slab above them in one pour.
  definitionZh: 房間大小的鋼模，可一次過澆築牆身及其上的樓板。
  related: [steel-formwork, table-form]
- en: form traveller
  zh: 掛籃
  synonyms: [travelling formwork, form traveler]
  zhSynonyms: [懸臂澆築模架]
  definition: A movable frame at the tip of a bridge cantilever that carries the forms for the next cast-in-place segment.
  definitionZh: 設於橋樑懸臂末端的可移動構架，承托下一現澆節段的模板。
  related: [movable-scaffolding-system, formwork]
- en: column formwork
  zh: 柱模板
  synonyms: [column form, column box]
  site: [柱板, 柱模]
  definition: The box or tube in which a column is cast, clamped against the pressure of the concrete.
  definitionZh: 澆築柱子所用的箱形或筒形模板，須箍緊以抵抗混凝土壓力。
  related: [column-clamp, formwork-pressure]
- en: wall formwork
  zh: 牆模板
  synonyms: [wall form]
  site: [牆板, 牆模]
  definition: A pair of upright forms held the wall's thickness apart by ties.
  definitionZh: 以拉杆固定、間距等於牆厚的一對直立模板。
  related: [form-tie, push-pull-prop, single-sided-formwork]
- en: soffit formwork
  zh: 底模板
  synonyms: [soffit form, slab formwork]
  zhSynonyms: [樓面模板]
  site: [底板]
  mainland: [底模]
  definition: The horizontal form under a slab or beam, carried on falsework.
  definitionZh: 樓板或樑底下的水平模板，由臨時支架承托。
  related: [side-form, falsework, formwork-bearer]
- en: side form
  zh: 側模板
  synonyms: [side formwork, beam side]
  site: [旁板]
  mainland: [侧模]
  definition: The vertical form on the side of a beam or footing, which can be struck earlier than the soffit.
  definitionZh: 樑或基腳側面的垂直模板，可較底模板早拆除。
  related: [soffit-formwork, striking-time]
- en: edge form
  zh: 邊模板
  synonyms: [edge formwork, edge shutter]
  mainland: [边模]
  definition: A shallow form that retains concrete around the edge of a slab or pavement bay.
  definitionZh: 在樓板或路面板周邊擋住混凝土的矮模板。
  related: [side-form, stop-end]
- en: film-faced plywood
  zh: 覆膜夾板
  synonyms: [formply, phenolic plywood]
  zhSynonyms: [菲林板]
  mainland: [覆膜胶合板]
  definition: Plywood coated with a resin film so that it leaves a smooth concrete face and can be reused.
  definitionZh: 表面壓有樹脂薄膜的夾板，可造出平滑的混凝土面並重複使用。
  related: [timber-formwork, release-agent]
- en: form tie
  zh: 模板拉杆
  synonyms: [tie bolt, formwork tie, through tie]
  zhSynonyms: [對拉螺栓]
  site: [穿牆螺絲]
  mainland: [对拉螺杆]
  definition: A rod through opposite forms that stops the fresh concrete from pushing them apart.
  definitionZh: 貫穿兩面模板的杆件，防止模板被新澆混凝土推開。
  related: [tie-hole, wing-nut]
- en: tie hole
  zh: 拉杆孔
  synonyms: [tie bolt hole, form tie hole]
  site: [螺絲窿]
  mainland: [螺杆洞]
  definition: The hole left in concrete by a form tie, which must be filled to prevent leaks.
  definitionZh: 模板拉杆在混凝土留下的孔洞，須填補以防滲漏。
  related: [form-tie, formwork]
- en: wing nut
  zh: 蝶形螺母
  synonyms: [butterfly nut]
  site: [蝴蝶絲帽]
  definition: A nut with projecting ears, tightened by hand or hammer on a form tie.
  definitionZh: 帶有翼片的螺母，可用手或鎚收緊於模板拉杆上。
  related: [form-tie, wall-formwork]
- en: column clamp
  zh: 柱模箍
  synonyms: [column yoke]
  mainland: [柱箍]
  definition: An adjustable steel frame fastened around a column form to stop it from bursting.
  definitionZh: 圍繞柱模板收緊的可調校鋼框，防止爆板。
  related: [column-formwork, formwork-pressure]
- en: formwork bearer
  zh: 模板主樑
  synonyms: [primary bearer]
  mainland: [主楞, 主龙骨]
  definition: A main timber or metal beam that sits in the prop heads and carries the joists under a soffit form.
  definitionZh: 擱於支柱頂托上的木或金屬主樑，承托底模板下的次樑。
  related: [runner, u-head]
- en: runner
  zh: 模板次樑
  synonyms: [formwork joist, secondary bearer]
  mainland: [次楞, 次龙骨]
  definition: One of the closely spaced members directly under the form face, spanning between the main bearers.
  definitionZh: 緊貼模板面板底部、密排橫跨於主樑之間的構件。
  related: [formwork-bearer, soffit-formwork]
- en: stop end
  zh: 封頭模板
  synonyms: [stop-end form, bulkhead form]
  zhSynonyms: [端模板]
  mainland: [堵头模板]
  definition: A temporary form that closes the end of a pour at a construction joint.
  definitionZh: 在施工縫處封住澆築段末端的臨時模板。
  related: [edge-form, construction-joint]
- en: box-out
  zh: 預留孔
  synonyms: [blockout, formed opening]
  zhSynonyms: [預留孔洞]
  site: [留窿]
  mainland: [预留洞]
  definition: An opening or pocket formed in concrete by fixing a box inside the forms, usually for services.
  definitionZh: 在模板內裝設盒模而在混凝土留下的孔洞或凹位，多供喉管穿過。
  related: [void-former, formwork]
- en: chamfer strip
  zh: 倒角條
  synonyms: [angle fillet, chamfer fillet]
  site: [三角線]
  definition: A triangular strip fixed in the corner of a form to give the concrete a bevelled edge.
  definitionZh: 釘於模板角位的三角形條子，使混凝土邊角成斜面。
  related: [formwork, form-liner]
- en: release agent
  zh: 脫模劑
  synonyms: [mould oil, form oil, shutter oil]
  zhSynonyms: [模板油]
  site: [板油]
  mainland: [隔离剂]
  definition: A coating put on the form face so that concrete does not stick to it.
  definitionZh: 塗於模板表面、防止混凝土黏附的物料。
  related: [striking, formwork]
- en: form liner
  zh: 模板襯墊
  synonyms: [formwork liner]
  mainland: [造型模板]
  definition: A sheet fixed inside a form to give the concrete a pattern or a denser surface.
  definitionZh: 貼於模板內側的片材，使混凝土表面呈現紋理或更為密實。
  related: [formwork, chamfer-strip]
- en: striking
  zh: 拆模
  synonyms: [stripping, formwork removal, strike formwork, demoulding]
  zhSynonyms: [拆除模板, 脫模]
  site: [拆板]
  definition: Removing forms and their supports once the concrete is strong enough.
  definitionZh: 在混凝土達到足夠強度後拆除模板及其支撐。
  related: [striking-time, permit-to-strike, back-propping]
- en: striking time
  zh: 拆模時間
  synonyms: [stripping time]
  site: [拆板期]
  definition: The minimum time after concreting before forms or props may be removed, longer for soffits and cantilevers than for sides.
  definitionZh: 澆築後至可拆除模板或支柱的最短時間；底模及懸臂所需時間較側模長。
  related: [striking, soffit-formwork]
- en: formwork pressure
  zh: 模板側壓力
  synonyms: [concrete pressure]
  definition: The sideways push of fresh concrete on a form, which rises with the rate of pour and with slower setting.
  definitionZh: 新澆混凝土對模板的側向推力，澆築越快或凝結越慢，壓力越大。
  related: [form-tie, formwork-failure]
- en: formwork failure
  zh: 爆模
  synonyms: [formwork blowout, burst formwork]
  site: [爆板]
  mainland: [胀模, 跑模]
  definition: The bulging or bursting of a form during a pour because its ties or supports are inadequate.
  definitionZh: 因拉杆或支撐不足，模板在澆築期間鼓脹或爆開。
  related: [formwork-pressure, grout-loss]
- en: grout loss
  zh: 漏漿
  synonyms: [grout leakage]
  site: [走漿]
  definition: The escape of cement paste through gaps in formwork, leaving sandy or honeycombed concrete.
  definitionZh: 水泥漿從模板縫隙流失，令混凝土起砂或出現蜂窩。
  related: [formwork-failure, honeycombing]
- en: clean-out opening
  zh: 清掃口
  synonyms: [cleanout hole]
  zhSynonyms: [清理口]
  definition: A temporary gap at the foot of a form through which rubbish is flushed before concreting.
  definitionZh: 模板底部的臨時開口，供澆築前沖走雜物。
  related: [column-formwork, wall-formwork]
- en: timber wedge
  zh: 木楔
  synonyms: [wedge, folding wedges]
  definition: A tapered block driven in, often in pairs, to tighten or level a support and later to ease it.
  definitionZh: 楔形木塊，常成對打入，用以收緊或調平支撐，並便於日後放鬆。
  related: [prop, timber-formwork]
- en: push-pull prop
  zh: 可調校斜撐
  synonyms: [push-pull brace, plumbing prop]
  mainland: [可调斜支撑]
  definition: An adjustable inclined prop that takes tension and compression, used to plumb wall forms and precast panels.
  definitionZh: 可受拉及受壓的可調校斜支柱，用以校直牆模板及預製板。
  related: [wall-formwork, prop]
- en: single-sided formwork
  zh: 單面模板
  synonyms: [single-face formwork]
  mainland: [单侧模板]
  definition: Wall formwork held by anchored frames instead of through ties, for casting against rock or a retaining wall.
  definitionZh: 以錨固支架代替穿牆拉杆的牆模板，用於緊貼岩面或擋土牆澆築。
  related: [wall-formwork, formwork-pressure]
- en: void former
  zh: 空心內模
  mainland: [芯模]
  definition: A light block or tube cast into concrete to create a hollow and save weight.
  definitionZh: 埋入混凝土的輕質塊體或管子，用以形成空腔並減輕重量。
  related: [permanent-formwork, box-out]
- en: falsework
  zh: 臨時支架
  synonyms: [formwork support, false work]
  zhSynonyms: [臨時支撐架]
  site: [頂架]
  mainland: [模板支架, 支模架]
  definition: A temporary structure that holds up formwork or permanent work until the latter can support itself.
  definitionZh: 在永久結構能自行承重前，承托模板或該結構的臨時構築物。
  related: [formwork, prop, permit-to-load, independent-checking-engineer]
- en: prop
  zh: 支柱
  synonyms: [adjustable steel prop, Acrow prop, telescopic prop, propping]
  zhSynonyms: [支頂, 可調校鋼支柱]
  site: [頂, 鐵頂]
  mainland: [钢支顶, 顶撑]
  definition: A post, usually a telescopic steel tube, that gives temporary vertical support.
  definitionZh: 提供臨時垂直支承的柱，多為可伸縮鋼管。
  related: [back-propping, falsework, u-head]
- en: back propping
  zh: 回頂
  synonyms: [repropping, reshoring, back prop]
  site: [翻頂]
  definition: Props placed under completed slabs to share construction loads from above among several floors.
  definitionZh: 在已完成的樓板下加設支柱，把上層的施工荷載分散至多個樓層。
  related: [prop, construction-load, striking]
- en: U-head
  zh: U形頂托
  synonyms: [forkhead, U-head jack]
  zhSynonyms: [叉頭]
  site: [頂托]
  mainland: [可调托撑]
  definition: A U-shaped fitting, usually on a screw jack, that seats a bearer on top of a falsework upright.
  definitionZh: 裝於臨時支架直杆頂部的U形配件，多附調校螺杆，用以承放主樑。
  related: [base-jack, formwork-bearer]
- en: lacing
  zh: 水平繫杆
  synonyms: [horizontal lacing]
  mainland: [水平拉杆]
  definition: Horizontal members that link props or uprights to shorten their buckling length.
  definitionZh: 連繫各支柱或直杆的水平構件，用以縮短其壓曲長度。
  related: [cross-bracing, falsework]
- en: shoring tower
  zh: 支撐塔架
  synonyms: [support tower, falsework tower, heavy-duty tower]
  definition: A braced modular tower that carries heavy loads from a high soffit such as a bridge deck or transfer plate.
  definitionZh: 設有斜撐的組件式塔架，承托橋面或轉換層等高位結構的重荷載。
  related: [falsework, prop]
- en: permit to load
  zh: 加載許可證
  synonyms: [loading permit]
  definition: Written confirmation that temporary works have been inspected and may take their load, such as a concrete pour.
  definitionZh: 確認臨時工程已經檢查、可承受澆築混凝土等荷載的書面許可。
  related: [permit-to-strike, temporary-works-coordinator]
- en: permit to strike
  zh: 拆模許可證
  synonyms: [permit to dismantle, permit to unload]
  definition: Written confirmation that the permanent work is strong enough for its forms and supports to be removed.
  definitionZh: 確認永久結構已有足夠強度、可拆除模板及支撐的書面許可。
  related: [permit-to-load, striking]
- en: temporary works
  zh: 臨時工程
  abbreviations: [TW]
  synonyms: [temp works]
  definition: Works needed to build the permanent works but not forming part of them, such as scaffolds, falsework and excavation support.
  definitionZh: 為建造永久工程所需而不屬其一部分的工程，例如棚架、臨時支架及挖掘支撐。
  related: [temporary-works-design, falsework, scaffolding]
- en: temporary works design
  zh: 臨時工程設計
  mainland: [临时结构设计]
  definition: The calculations and drawings, normally the contractor's, which show that temporary works are safe at every stage.
  definitionZh: 證明臨時工程在各階段均屬安全的計算及圖則，一般由承建商負責。
  related: [independent-checking-engineer, temporary-works]
- en: temporary works coordinator
  zh: 臨時工程統籌員
  abbreviations: [TWC]
  synonyms: [temporary works co-ordinator]
  definition: The contractor's appointee who sees that temporary works are designed, checked, built and removed under one procedure.
  definitionZh: 由承建商委任，確保臨時工程按既定程序設計、查核、搭建及拆除的人員。
  related: [permit-to-load, temporary-works-design]
- en: independent checking engineer
  zh: 獨立審核工程師
  abbreviations: [ICE]
  synonyms: [independent checker]
  zhSynonyms: [獨立查核工程師]
  definition: A professional engineer, separate from the designer, who checks and certifies the contractor's design and its construction.
  definitionZh: 獨立於設計者的專業工程師，負責查核並核證承建商的設計及其施工。
  related: [temporary-works-design, falsework]
- en: construction load
  zh: 施工荷載
  synonyms: [construction loading]
  definition: The load from workers, plant, stored materials and concreting that acts only while a structure is being built.
  definitionZh: 只在建造期間由工人、機械、存放物料及澆築工序產生的荷載。
  related: [back-propping, falsework]
- en: movable scaffolding system
  zh: 移動模架
  abbreviations: [MSS]
  definition: A self-launching girder with formwork that casts a bridge deck one span at a time without ground supports.
  definitionZh: 附有模板並可自行推進的鋼樑系統，毋須地面支架便可逐跨澆築橋面。
  related: [form-traveller, falsework]
- en: temporary steel platform
  zh: 臨時鋼平台
  synonyms: [steel working deck]
  site: [鐵台]
  mainland: [钢栈桥]
  definition: A steel deck on posts or piles that carries plant and lorries over an excavation, slope or water.
  definitionZh: 以鋼柱或樁承托的平台，供機械及貨車在挖掘區、斜坡或水面上運作。
  related: [traffic-deck, temporary-bridge]
- en: temporary bridge
  zh: 臨時橋
  zhSynonyms: [臨時橋樑]
  mainland: [便桥]
  definition: A demountable bridge that carries traffic, people or plant while works are under way.
  definitionZh: 在工程期間供車輛、行人或機械通行的可拆卸橋樑。
  related: [temporary-steel-platform, traffic-deck]
- en: traffic deck
  zh: 臨時路面蓋板
  synonyms: [road decking, temporary decking]
  mainland: [路面盖板]
  definition: Steel or concrete panels on beams that let traffic run above an open excavation.
  definitionZh: 鋪於鋼樑上的鋼或混凝土板，讓車輛可在挖掘區上方行駛。
  related: [temporary-steel-platform, temporary-bridge]
- en: temporary bracing
  zh: 臨時斜撐
  synonyms: [erection bracing]
  definition: Members that keep a partly built frame or wall stable until its permanent connections are complete.
  definitionZh: 在永久連接完成前，使未建成的構架或牆身保持穩定的構件。
  related: [cross-bracing, temporary-support]
- en: kentledge
  zh: 壓重
  synonyms: [kentledge block]
  zhSynonyms: [壓重物]
  site: [石屎躉]
  mainland: [堆载, 配重]
  definition: Concrete or steel blocks stacked as dead weight, to stabilise temporary works or to react against a pile load test.
  definitionZh: 堆疊作重物的混凝土或鋼塊，用以穩定臨時工程或為樁荷載測試提供反力。
  related: [hoarding, temporary-works]
- en: shoring
  zh: 支撐
  synonyms: [shore]
  zhSynonyms: [撐柱, 支撐工程]
  site: [撐頂]
  mainland: [支护]
  definition: Temporary support for a building or the side of an excavation that might otherwise move or collapse.
  definitionZh: 為可能移動或倒塌的建築物或挖掘面提供的臨時支承。
  related: [raking-shore, flying-shore, dead-shore, trench-shoring]
- en: raking shore
  zh: 斜撐柱
  synonyms: [raking shoring]
  definition: An inclined support from the ground that stops a wall from leaning outward.
  definitionZh: 由地面斜向頂住牆身、防止其向外傾側的支撐。
  related: [flying-shore, shoring]
- en: flying shore
  zh: 橫撐
  synonyms: [horizontal shore]
  zhSynonyms: [飛撐]
  definition: A horizontal support spanning between two buildings, often across the gap left by a demolished one.
  definitionZh: 橫跨兩幢建築物之間的水平支撐，常用於中間樓宇拆卸後的空位。
  related: [raking-shore, shoring]
- en: dead shore
  zh: 垂直撐柱
  synonyms: [vertical shore]
  definition: An upright support that carries the weight of a wall or floor while the structure below is altered.
  definitionZh: 在改動下方結構期間，承托牆身或樓板重量的直立支撐。
  related: [needle-beam, shoring]
- en: needle beam
  zh: 穿牆托樑
  synonyms: [needling]
  mainland: [抬梁]
  definition: A short beam passed through a wall and supported at each end, to carry the wall while an opening is made below.
  definitionZh: 穿過牆身並於兩端支承的短樑，在下方開洞時承托牆身。
  related: [dead-shore, underpinning]
- en: trench shoring
  zh: 坑道支撐
  synonyms: [trench support, timbering, planking and strutting]
  zhSynonyms: [壕坑支撐]
  mainland: [沟槽支护]
  definition: Sheets, walings and struts that hold up the sides of a trench.
  definitionZh: 由擋板、橫檔及撐杆組成、用以支承坑道兩側的裝置。
  related: [trench-sheet, trench-box, trench-collapse]
- en: trench box
  zh: 坑道護箱
  synonyms: [trench shield]
  mainland: [沟槽支护箱]
  definition: A pair of strutted steel panels lowered into a trench to protect those working between them.
  definitionZh: 以撐杆相連的一對鋼板，吊入坑道以保護在其中工作的人。
  related: [trench-shoring, trench-sheet]
- en: trench sheet
  zh: 坑道鋼板
  synonyms: [trench sheeting]
  definition: A light overlapping steel section used to line shallow excavations.
  definitionZh: 互相搭接的輕型鋼板，用以支護淺層挖掘面。
  related: [trench-shoring, sheet-pile]
- en: facade retention
  zh: 外牆保留支撐
  synonyms: [facade retention system]
  definition: Holding up a building's outer wall with a temporary frame while the structure behind is replaced.
  definitionZh: 以臨時構架支承建築物外牆，同時重建其後的結構。
  related: [shoring, partial-demolition]
- en: temporary support
  zh: 臨時支撐
  synonyms: [temporary propping]
  zhSynonyms: [臨時支承]
  definition: Any prop, frame or hanger that carries a structure or utility while its permanent support is absent.
  definitionZh: 在欠缺永久支承期間，承托結構或公用設施的支柱、構架或吊架。
  related: [shoring, prop]
- en: hoarding
  zh: 圍板
  synonyms: [site hoarding, construction fence]
  zhSynonyms: [地盤圍板]
  site: [圍街板]
  mainland: [围挡, 施工围挡]
  definition: A solid temporary fence around a site that keeps the public out and shields passers-by.
  definitionZh: 圍繞地盤的密實臨時圍欄，防止公眾進入並保護途人。
  related: [hoarding-permit, gantry, covered-walkway]
- en: gantry
  zh: 門架
  synonyms: [site gantry]
  site: [龍門架]
  definition: A portal frame, such as the protective deck over a site's vehicle entrance or a frame that carries signs over a road.
  definitionZh: 門形構架，例如跨越地盤車輛入口的保護架，或橫跨道路的標誌架。
  related: [hoarding, catch-platform, site-entrance]
- en: hoarding permit
  zh: 圍板許可證
  zhSynonyms: [圍板准許證]
  site: [圍板紙]
  definition: The Building Authority's permit to put up hoardings, covered walkways or gantries for building or demolition works.
  definitionZh: 建築事務監督批准為建築或拆卸工程豎設圍板、有蓋人行道或門架的許可證。
  related: [hoarding-plan, form-ba19]
- en: hoarding plan
  zh: 圍板圖則
  site: [圍板圖]
  definition: A drawing of the position and construction of hoardings and covered walkways, submitted for a hoarding permit.
  definitionZh: 顯示圍板及有蓋人行道位置和構造的圖則，用以申請圍板許可證。
  related: [hoarding-permit, hoarding]
- en: contractor's shed
  zh: 承建商屋棚
  synonyms: [site shed, site hut]
  site: [寮仔]
  mainland: [工棚]
  definition: A temporary building on a site used as an office, workshop or store during the works.
  definitionZh: 工程期間在地盤用作辦公室、工場或貯物室的臨時建築物。
  related: [site-office, temporary-building]
- en: temporary fencing
  zh: 臨時圍欄
  synonyms: [temporary fence, site fence]
  mainland: [临时围栏]
  definition: Movable mesh or panel fencing that closes off a work area.
  definitionZh: 用以圍封施工範圍的可移動網欄或板欄。
  related: [hoarding, water-filled-barrier]
- en: water-filled barrier
  zh: 注水式護欄
  synonyms: [water barrier]
  zhSynonyms: [注水護欄, 充水式護欄]
  site: [水馬]
  definition: An interlocking hollow plastic barrier, weighted with water, that separates works from traffic or pedestrians.
  definitionZh: 注水加重並可互相扣連的空心膠欄，用以分隔工程範圍與車輛或行人。
  related: [temporary-fencing, hoarding]
- en: site entrance
  zh: 地盤出入口
  synonyms: [site gate, site access]
  zhSynonyms: [工地出入口]
  site: [閘口]
  mainland: [工地大门]
  definition: The controlled gate through which people and vehicles enter and leave a site.
  definitionZh: 人員及車輛進出地盤的受管制閘口。
  related: [site-access-control, gantry]
- en: project signboard
  zh: 工程告示牌
  synonyms: [project sign, site signboard]
  mainland: [工程概况牌]
  definition: A board at the site boundary naming the project, client, consultants and contractor.
  definitionZh: 設於地盤邊界，列明工程、業主、顧問及承建商名稱的告示牌。
  related: [hoarding, site-entrance]
- en: demolition
  zh: 拆卸
  synonyms: [demolition works, demolish]
  zhSynonyms: [拆卸工程, 清拆]
  site: [拆樓]
  mainland: [拆除工程]
  definition: The planned taking down of all or part of a building or structure.
  definitionZh: 有計劃地拆除整幢或部分建築物或構築物。
  related: [demolition-plan, top-down-demolition, registered-specialist-contractor]
- en: demolition plan
  zh: 拆卸圖則
  site: [拆樓圖]
  mainland: [拆除方案]
  definition: The submission that sets out the method, sequence, temporary supports and public protection for a demolition.
  definitionZh: 列明拆卸方法、次序、臨時支撐及公眾保護措施的呈審圖則。
  related: [stability-report, demolition, form-ba14a]
- en: top-down demolition
  zh: 由上而下拆卸法
  synonyms: [floor-by-floor demolition, top-down demolition method]
  mainland: [逐层拆除]
  definition: Taking a building down one floor at a time from the roof; the usual method on crowded urban sites.
  definitionZh: 由天台開始逐層向下拆卸，是擠迫市區地盤的常用方法。
  related: [mechanical-demolition, manual-demolition]
- en: mechanical demolition
  zh: 機械拆卸
  synonyms: [demolition by machine]
  mainland: [机械拆除]
  definition: Demolition by excavators with breakers or crushers, working from the ground or on propped floors.
  definitionZh: 以裝有破碎錘或夾碎機的挖土機，在地面或已加支撐的樓層上進行拆卸。
  related: [top-down-demolition, temporary-ramp]
- en: manual demolition
  zh: 人手拆卸
  synonyms: [hand demolition]
  mainland: [人工拆除]
  definition: Demolition with hand-held breakers and cutting tools, used where machines cannot work safely.
  definitionZh: 以手提破碎及切割工具拆卸，用於機械不能安全操作的位置。
  related: [mechanical-demolition, hacking]
- en: soft strip
  zh: 清拆非結構裝置
  synonyms: [strip-out, soft stripping]
  definition: Removal of fittings, services, ceilings and other non-structural items before demolition or refitting.
  definitionZh: 在拆卸或重新裝修前，移除固定裝置、屋宇設備、天花及其他非結構部分。
  related: [demolition, utility-disconnection]
- en: implosion
  zh: 內向爆破拆卸
  synonyms: [explosive demolition]
  zhSynonyms: [內爆]
  mainland: [爆破拆除]
  definition: Demolition by timed charges that cut key supports so that a structure falls within its own site.
  definitionZh: 以定時炸藥切斷主要支承，使構築物在本身範圍內塌下的拆卸方法。
  related: [demolition, exclusion-zone]
- en: wrecking ball
  zh: 破碎吊球
  synonyms: [demolition ball]
  zhSynonyms: [撞錘]
  definition: A heavy steel ball swung or dropped from a crane to break a structure, needing ample clear space.
  definitionZh: 由起重機擺動或放下以撞碎構築物的重鋼球，使用時需要大片空地。
  related: [mechanical-demolition, demolition]
- en: saw cutting
  zh: 鋸切
  synonyms: [concrete cutting, diamond sawing]
  site: [鎅石屎, 界石屎]
  definition: Cutting concrete with a diamond blade to give a clean edge with little vibration.
  definitionZh: 以鑽石鋸片切割混凝土，切口整齊而震動小。
  related: [wire-sawing, stitch-drilling]
- en: wire sawing
  zh: 鑽石線鋸切割
  synonyms: [diamond wire cutting, wire cutting]
  zhSynonyms: [鋼線鋸切, 線鋸切割]
  mainland: [绳锯切割]
  definition: Cutting thick concrete with a running loop of diamond-beaded wire.
  definitionZh: 以循環運轉的鑽石串珠鋼線切割厚身混凝土。
  related: [saw-cutting, stitch-drilling]
- en: stitch drilling
  zh: 連續鑽孔切割
  synonyms: [stitch coring]
  mainland: [排孔切割]
  definition: Forming a cut or opening by coring a line of overlapping holes.
  definitionZh: 沿線鑽出互相重疊的孔，以切斷構件或開洞。
  related: [saw-cutting, hydraulic-bursting]
- en: hydraulic bursting
  zh: 液壓脹裂
  synonyms: [hydraulic splitting]
  mainland: [液压劈裂]
  definition: Cracking concrete or rock quietly by expanding a hydraulic tool in drilled holes.
  definitionZh: 把液壓工具放入鑽孔內擴張，以低噪音方式脹裂混凝土或岩石。
  related: [non-explosive-demolition-agent, stitch-drilling]
- en: hydrodemolition
  zh: 高壓水力拆卸
  synonyms: [water jet demolition]
  mainland: [高压水射流破除]
  definition: Removing concrete with a very high pressure water jet that leaves the reinforcement intact.
  definitionZh: 以超高壓水柱清除混凝土而不損鋼筋。
  related: [hacking, saw-cutting]
- en: non-explosive demolition agent
  zh: 非爆炸性破碎劑
  abbreviations: [NEDA]
  synonyms: [soundless chemical demolition agent, expansive demolition agent]
  mainland: [静态破碎剂]
  definition: A slurry poured into drilled holes that swells as it sets and cracks rock or concrete.
  definitionZh: 灌入鑽孔的漿料，凝固時膨脹而脹裂岩石或混凝土。
  related: [hydraulic-bursting, demolition]
- en: debris
  zh: 碎料
  synonyms: [demolition debris, rubble]
  zhSynonyms: [瓦礫, 拆卸廢料]
  site: [泥頭]
  mainland: [建筑垃圾]
  definition: Broken concrete, brick and other material from demolition, which can overload a floor if left to pile up.
  definitionZh: 拆卸產生的混凝土碎、磚塊等物料，若任其堆積可令樓板超載。
  related: [debris-chute, demolition]
- en: debris chute
  zh: 廢料槽
  synonyms: [rubbish chute, rubble chute, trash chute]
  zhSynonyms: [碎料槽]
  site: [泥頭槽, 垃圾槽]
  mainland: [垃圾溜槽]
  definition: An enclosed tube or shaft that carries waste from upper floors to a collection point.
  definitionZh: 把廢料由高層送至收集點的密封管道或豎槽。
  related: [debris, demolition]
- en: pre-demolition survey
  zh: 拆卸前勘測
  synonyms: [demolition survey]
  definition: An examination of a building's structure, hazardous materials, utilities and neighbours before its demolition is planned.
  definitionZh: 策劃拆卸前，對建築物的結構、有害物料、公用設施及毗鄰物業所作的查察。
  related: [stability-report, demolition-plan]
- en: stability report
  zh: 穩定性報告
  definition: A report with calculations showing that a building and its neighbours will stay stable through each stage of demolition.
  definitionZh: 附有計算的報告，證明建築物及毗鄰物業在拆卸各階段均保持穩定。
  related: [demolition-plan, pre-demolition-survey]
- en: partial demolition
  zh: 局部拆卸
  mainland: [局部拆除]
  definition: Removal of part of a structure while the remainder is kept stable for further use.
  definitionZh: 拆除構築物的一部分，同時保持餘下部分穩定以供繼續使用。
  related: [demolition, temporary-support]
- en: utility disconnection
  zh: 截斷公用設施
  synonyms: [service disconnection, termination of utilities]
  site: [截水截電]
  definition: Cutting off and sealing the electricity, gas, water and other supplies before demolition.
  definitionZh: 在拆卸前截斷並封妥電力、氣體、食水及其他供應。
  related: [demolition, soft-strip]
- en: temporary ramp
  zh: 臨時斜道
  synonyms: [access ramp]
  mainland: [临时坡道]
  definition: A steel or compacted slope on which plant moves between floors or into an excavation.
  definitionZh: 以鋼材或壓實物料造成的斜路，供機械往來樓層或進出挖掘區。
  related: [mechanical-demolition, haul-road]
- en: site layout plan
  zh: 工地佈置圖
  synonyms: [site logistics plan]
  zhSynonyms: [地盤佈置圖]
  mainland: [施工总平面图, 施工平面布置图]
  definition: A drawing that positions the cranes, gates, roads, offices and stores for a stage of construction.
  definitionZh: 標示某施工階段起重機、閘口、道路、辦公室及貯物區位置的圖則。
  related: [site-establishment, haul-road]
- en: site establishment
  zh: 工地設置
  synonyms: [site set-up, site setup]
  zhSynonyms: [地盤設置]
  mainland: [临建搭设]
  definition: Setting up the fences, offices, utilities and access that a site needs before the main work begins.
  definitionZh: 在主要工程展開前，設置工地所需的圍欄、辦公室、水電及通道。
  related: [site-layout-plan, site-office, hoarding]
- en: works area
  zh: 施工區
  synonyms: [work area, temporary works area]
  zhSynonyms: [工程用地, 臨時工地]
  definition: Land made available to a contractor for offices, storage or fabrication during a contract.
  definitionZh: 合約期內提供予承建商作辦公、貯存或加工用途的土地。
  related: [site-establishment, bending-yard]
- en: bending yard
  zh: 鋼筋加工場
  synonyms: [steel bending yard, rebar yard]
  site: [鐵場, 屈鐵場]
  mainland: [钢筋加工棚]
  definition: The area where reinforcing bars are stored, cut and bent.
  definitionZh: 存放、切割及屈曲鋼筋的場地。
  related: [works-area, site-layout-plan]
- en: haul road
  zh: 工地運輸道路
  synonyms: [haul route, temporary access road]
  zhSynonyms: [運料道路]
  mainland: [施工便道]
  definition: A temporary road on which lorries and plant carry spoil and materials through a site.
  definitionZh: 供貨車及機械在工地內運送泥石和物料的臨時道路。
  related: [site-layout-plan, temporary-ramp]
- en: temporary power supply
  zh: 臨時供電
  synonyms: [temporary electricity, site power]
  site: [臨時電, 臨電]
  mainland: [施工临时用电]
  definition: The mains or generator supply and distribution boards that serve a site during construction.
  definitionZh: 施工期間為工地供電的市電或發電機電源及配電箱。
  related: [temporary-lighting, electric-shock]
- en: temporary water supply
  zh: 臨時供水
  synonyms: [site water supply]
  site: [臨時水]
  mainland: [施工临时用水]
  definition: A metered supply for construction work, washing and dust control, removed at completion.
  definitionZh: 供施工、清洗及抑塵使用並設有水錶的供水，完工後拆除。
  related: [temporary-power-supply, site-establishment]
- en: temporary lighting
  zh: 臨時照明
  synonyms: [site lighting]
  site: [臨時燈]
  definition: Lamps that light work areas and access routes until the permanent lighting operates.
  definitionZh: 在永久照明啟用前，照亮工作區及通道的燈具。
  related: [temporary-power-supply, safe-means-of-access]
- en: temporary drainage
  zh: 臨時排水系統
  synonyms: [temporary site drainage]
  site: [臨時渠]
  definition: Channels, sumps and pumps that control rainwater and site runoff during the works.
  definitionZh: 工程期間用以控制雨水及工地徑流的渠道、集水坑及水泵。
  related: [site-establishment, rainstorm-warning-signal]
- en: portable toilet
  zh: 流動廁所
  synonyms: [chemical toilet, mobile toilet, portaloo]
  zhSynonyms: [化學廁所]
  mainland: [移动厕所]
  definition: A self-contained toilet cabin with a holding tank, for sites without a sewer connection.
  definitionZh: 附有貯存缸的獨立廁格，用於未接駁污水渠的工地。
  related: [welfare-facilities, site-establishment]
- en: welfare facilities
  zh: 福利設施
  synonyms: [site welfare facilities]
  zhSynonyms: [工人福利設施]
  mainland: [生活设施]
  definition: The toilets, washing places, drinking water, lockers and rest areas provided for site workers.
  definitionZh: 為工地工人提供的廁所、洗濯設施、飲用水、儲物櫃及休息處。
  related: [portable-toilet, heat-stress]
- en: site store
  zh: 工地貨倉
  synonyms: [material store]
  site: [士多房]
  mainland: [材料库房]
  definition: A lockable room or container for tools, fittings and materials that need protection.
  definitionZh: 可上鎖的房間或貨櫃，用以存放工具、配件及須保護的物料。
  related: [contractors-shed, storage-area]
- en: material hoisting opening
  zh: 吊運孔
  synonyms: [hoisting opening, hoist well]
  mainland: [吊装孔]
  definition: A temporary opening in a slab through which materials and equipment are lifted, closed afterwards.
  definitionZh: 樓板上供吊運物料及設備的臨時孔洞，用後封回。
  related: [floor-opening, box-out]
- en: timber batten
  zh: 木枋
  synonyms: [sawn timber, timber joist]
  zhSynonyms: [木方]
  definition: A length of rectangular sawn timber used to back and support plywood forms.
  definitionZh: 截面呈矩形的鋸製木條，用以加固及承托夾板模板。
  related: [timber-formwork, runner]
- en: beam formwork
  zh: 樑模板
  synonyms: [beam form]
  site: [陣板]
  definition: The soffit and two sides that together form the mould for a concrete beam.
  definitionZh: 由底板及兩邊側板組成、用以澆築混凝土樑的模板。
  related: [soffit-formwork, side-form]
- en: formwork erection
  zh: 模板安裝
  synonyms: [formwork fixing, erect formwork]
  zhSynonyms: [架設模板]
  site: [釘板]
  mainland: [支模]
  definition: Setting up, aligning and securing forms before concrete is placed.
  definitionZh: 在澆築混凝土前架設、校正及固定模板。
  related: [formwork, formwork-carpenter, striking]
- en: scaffold collapse
  zh: 棚架倒塌
  site: [冧棚, 塌棚]
  mainland: [脚手架坍塌]
  definition: The failure of a scaffold, commonly from missing ties, overloading or strong wind on its screens.
  definitionZh: 棚架失穩塌下，常因連牆器不足、超載或圍網受強風吹襲所致。
  related: [putlog, typhoon-precautions]
- en: Code of Practice for Metal Scaffolding Safety
  zh: 金屬棚架工作安全守則
  definition: The Labour Department's approved code on the design, erection, inspection and dismantling of metal scaffolds.
  definitionZh: 勞工處就金屬棚架的設計、搭建、檢查及拆卸發出的認可工作守則。
  related: [metal-scaffolding, labour-department]
- en: Code of Practice for Demolition of Buildings
  zh: 建築物拆卸作業守則
  synonyms: [demolition code]
  definition: The Buildings Department's code on planning, precautions, methods and supervision for demolition.
  definitionZh: 屋宇署就拆卸工程的策劃、預防措施、方法及監督發出的作業守則。
  related: [demolition, demolition-plan]
